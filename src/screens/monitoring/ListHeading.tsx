import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/inputs/IconButton';
import { SearchField } from '@/components/inputs/SearchField';
import { AppText } from '@/components/layout/AppText';
import type { Level } from '@/features/ads/domain/object.types';
import { BY_SPEND, type Arrangement } from '@/features/monitoring/domain/arrange.rules';
import { FIXED_TEXT_SCALE, space } from '@/theme/scales';

import { ArrangeSheet } from './ArrangeSheet';

interface ListHeadingProps {
  title: string;
  level?: Level;
  arrangement: Arrangement;
  onArrange: (change: Partial<Arrangement>) => void;
  /** More tools, after Search and Sort. */
  children: ReactNode;
}

export function ListHeading({
  title,
  level,
  arrangement,
  onArrange,
  children,
}: ListHeadingProps): ReactElement {
  const [sheetOpen, setSheetOpen] = useState(false);
  const { search, sortBy, descending, status } = arrangement;
  const rearranged =
    sortBy !== BY_SPEND.sortBy || descending !== BY_SPEND.descending || status !== BY_SPEND.status;
  return (
    <>
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant="cardTitle"
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.tools}>
          <IconButton
            icon={search === null ? 'search-outline' : 'close'}
            label={search === null ? 'Search' : 'Close search'}
            active={search !== null}
            onPress={() => onArrange({ search: search === null ? '' : null })}
          />
          <IconButton
            icon="swap-vertical-outline"
            label="Sort and filter"
            active={rearranged}
            onPress={() => setSheetOpen(true)}
          />
          {children}
        </View>
      </View>
      {search !== null && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label="Search by name"
            value={search}
            onChangeText={(text) => onArrange({ search: text })}
          />
        </View>
      )}
      {sheetOpen && (
        <ArrangeSheet
          arrangement={arrangement}
          level={level}
          onChange={onArrange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The tools' targets reach into the gaps above and below.
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginVertical: -space.sm },
  title: { flexGrow: 1, flexBasis: 100, paddingLeft: space.xs },
  search: { marginTop: space.xs },
  tools: { flexDirection: 'row', marginRight: -space.xs },
});
