import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/inputs/IconButton';
import { AppText } from '@/components/layout/AppText';
import { useDockClearance } from '@/components/layout/FloatingBar';
import { InnerHeader } from '@/components/layout/InnerHeader';
import { ListCell } from '@/components/layout/ListCell';
import { Rise } from '@/components/layout/Rise';
import { Screen } from '@/components/layout/Screen';
import type { Keyword, Level } from '@/features/ads/domain/object.types';
import { BY_SPEND, type Arrangement } from '@/features/monitoring/domain/arrange.rules';
import { countCaption } from '@/features/monitoring/domain/captions.rules';
import { evidenceFor } from '@/features/monitoring/domain/findings.rules';
import type { Line } from '@/features/monitoring/domain/lines.rules';
import { useIsTablet } from '@/hooks/useIsTablet';
import { BidSheet } from '@/screens/tuning/BidSheet';
import { usePalette } from '@/theme/look';
import { space } from '@/theme/scales';

import { LineRow } from './LineRow';
import { ListHeading } from './ListHeading';
import { Absence, LoadNotice } from './LoadState';
import { PeriodBar } from './PeriodBar';
import { SelectAllButton, SelectionActions, selectionCaption } from './SelectionControls';
import { useArrangedLines } from './useArrangedLines';
import { useDrawDistance } from './useDrawDistance';
import type { ScopeView } from './useScope';
import { useSelecting } from './useSelecting';
import { useStillness } from './useStillness';

export interface ListProps {
  lines: readonly Line[];
  /** What one row is, such as "ad group". Without it the list has no heading. */
  noun?: string;
  /** Set when the rows are objects of one level, which can be filtered by status. */
  level?: Level;
  empty: ComponentProps<typeof EmptyState>;
  /** The screen's own filter, when it has one. */
  filter?: { name: string; clear: () => void };
  /** Says, under the last row, what the list leaves out. */
  footnote?: string;
}

interface ReportScreenProps {
  view: ScopeView;
  /** A tab has none of its own. */
  header?: Omit<ComponentProps<typeof InnerHeader>, 'onBack'>;
  list?: ListProps;
  /** What scrolls above the list. Unless it holds a filter it steps aside for a search, to leave room for results. */
  children?: ReactNode;
}

const NO_LINES: readonly Line[] = [];
const HALF_GAP = 5;

/** The frame of every monitoring screen: the period switch over one list, with its tools and states. */
export function ReportScreen({ view, header, list, children }: ReportScreenProps): ReactElement {
  const { reading, standing, refresh, refreshing } = view;
  const { goBack } = useNavigation();
  const { accent } = usePalette();
  const columns = useIsTablet() ? 2 : 1;
  const paddingBottom = useDockClearance();
  const [arrangement, setArrangement] = useState(BY_SPEND);
  const [bidOn, setBidOn] = useState<Keyword | null>(null);
  const selecting = useSelecting();
  const stillness = useStillness();
  const scroller = useRef<FlashListRef<Line>>(null);

  // Without its list, a level is only the few objects that other screens came across, or rows with no switch.
  const awaitsList = standing.unlisted && (standing.loading || !view.reachable);
  const lines = !list || awaitsList ? NO_LINES : list.lines;
  const shown = useArrangedLines(lines, arrangement, {
    still: stillness.still || selecting.active,
    choice: `${reading.period}:${list?.filter?.name}`,
  });
  const drawDistance = useDrawDistance(lines.length > 0);
  const selection = selecting.among(shown, reading.holdings.objects);
  const explained = list && lines.length === 0 && (standing.lacking || standing.shortfall);
  const mayBeMore = list?.level ? standing.partial : standing.shortfall !== null;

  function arrange(change: Partial<Arrangement>): void {
    if (change.search === '') scroller.current?.scrollToOffset({ offset: 0, animated: false });
    setArrangement({ ...arrangement, ...change });
  }

  function showAll(): void {
    arrange({ search: null, status: 'ALL' });
    list?.filter?.clear();
  }

  function renderLine({ item: line, index }: ListRenderItemInfo<Line>): ReactElement {
    const row = (
      <LineRow
        line={line}
        reading={reading}
        loading={standing.loading && !line.metrics}
        evidence={evidenceFor(view.attention, line.key)}
        selection={selection?.of(line)}
        onBid={setBidOn}
      />
    );
    // A pushed screen slides in, so only the tab's rows rise.
    if (header) return <View style={styles.cell}>{row}</View>;
    return (
      <Rise index={index} style={styles.cell}>
        {row}
      </Rise>
    );
  }

  const top = (
    <View style={styles.top}>
      {(arrangement.search === null || list?.filter !== undefined) && children}
      {!explained && <LoadNotice view={view} />}
      {list?.noun !== undefined && !explained && (
        <ListHeading
          title={
            selection && !header
              ? selectionCaption(selection)
              : countCaption(shown, lines, list.noun, mayBeMore)
          }
          level={list.level}
          arrangement={arrangement}
          onArrange={arrange}
        >
          {selection && !header && <SelectAllButton selection={selection} />}
          {!selection && lines.some(({ kind }) => kind === 'object') && (
            <IconButton icon="checkmark-circle-outline" label="Select" onPress={selecting.start} />
          )}
          {!selection && (
            <IconButton icon="refresh-outline" label="Refresh" busy={refreshing} onPress={refresh} />
          )}
        </ListHeading>
      )}
    </View>
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      action={{ label: 'Show all', onPress: showAll }}
    />
  );
  const footnote =
    list?.footnote !== undefined && shown.length > 0 ? (
      <AppText centered muted variant="label" style={styles.footnote}>
        {list.footnote}
      </AppText>
    ) : null;
  const selectingHeader = selection && {
    subtitle: selectionCaption(selection),
    badge: null,
    right: <SelectAllButton selection={selection} />,
  };

  return (
    <Screen header={header && <InnerHeader {...header} {...selectingHeader} onBack={goBack} />}>
      <PeriodBar view={view} />
      <FlashList
        {...stillness.listeners}
        ref={scroller}
        data={shown}
        numColumns={columns}
        keyExtractor={(line) => line.key}
        getItemType={(line) => line.kind}
        renderItem={renderLine}
        CellRendererComponent={ListCell}
        drawDistance={drawDistance}
        ListHeaderComponent={top}
        ListFooterComponent={footnote}
        ListEmptyComponent={
          list && (
            <View style={styles.cell}>
              {lines.length > 0 ? (
                noMatch
              ) : (
                <Absence view={view}>
                  <EmptyState {...list.empty} />
                </Absence>
              )}
            </View>
          )
        }
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={accent} colors={[accent]} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: space.gutter - HALF_GAP, paddingBottom }}
      />
      {selection && <SelectionActions selection={selection} view={view} onDone={selecting.end} />}
      {bidOn && <BidSheet keyword={bidOn} onClose={() => setBidOn(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 2 * HALF_GAP, padding: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
  footnote: { padding: space.md },
});
