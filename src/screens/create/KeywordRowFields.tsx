import { memo, useEffect, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { FilterChips } from '@/components/inputs/FilterChips';
import { IconButton } from '@/components/inputs/IconButton';
import { TextBox } from '@/components/inputs/TextBox';
import { AppText } from '@/components/layout/AppText';
import { MATCH_OPTIONS } from '@/features/ads/domain/object.rules';
import type { KeywordRow } from '@/features/wizard/domain/wizard.types';
import { space } from '@/theme/scales';

import type { RowActions } from './useKeywordRows';

const BID_WIDTH = 140;

interface KeywordRowFieldsProps {
  ref?: Ref<View>;
  row: KeywordRow;
  number: number;
  /** Undefined where Apple sets the bids. */
  currency?: string;
  textProblem?: string;
  bidProblem?: string;
  /** Turning true moves the caret here. */
  current: boolean;
  actions: RowActions;
}

/** Memoized, so that a keystroke redraws one row and not fifty. */
export const KeywordRowFields = memo(function KeywordRowFields({
  ref,
  row: { id, text, matchType, bid },
  number,
  currency,
  textProblem,
  bidProblem,
  current,
  actions,
}: KeywordRowFieldsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (current) input.current?.focus();
  }, [current]);

  function type(typed: string): void {
    actions.edit(id, { text: typed });
    if (typed.includes('\n') && !text.includes('\n')) actions.submit(id);
  }

  return (
    <View ref={ref} collapsable={false} style={styles.row}>
      <View style={styles.keyword}>
        {/* A box of one line would join the lines of a pasted list into a single keyword. */}
        <TextBox
          ref={input}
          multiline
          submitBehavior="submit"
          enterKeyHint="next"
          autoCapitalize="none"
          autoCorrect={false}
          aria-label={`Keyword ${number}`}
          accessibilityHint={textProblem}
          placeholder="Keyword"
          invalid={Boolean(textProblem)}
          value={text}
          onChangeText={type}
          onSubmitEditing={() => actions.submit(id)}
          onFocus={() => actions.enter(id)}
          onBlur={() => actions.leave(id)}
          left={
            <AppText muted variant="control">
              {number}
            </AppText>
          }
          right={
            <View style={styles.remove}>
              <IconButton
                icon="close"
                label={`Remove keyword ${number}`}
                onPress={() => actions.remove(id)}
              />
            </View>
          }
        />
      </View>
      <View style={styles.terms}>
        <FilterChips
          label={`Match type of keyword ${number}`}
          options={MATCH_OPTIONS}
          value={matchType}
          onChange={(chosen) => actions.edit(id, { matchType: chosen })}
        />
        {currency && (
          <View style={[styles.bid, { width: BID_WIDTH * fontScale }]}>
            <TextBox
              inputMode="decimal"
              aria-label={`Bid for keyword ${number}`}
              accessibilityHint={bidProblem}
              placeholder="Own bid"
              invalid={Boolean(bidProblem)}
              value={bid}
              onChangeText={(typed) => actions.edit(id, { bid: typed })}
              right={
                <AppText muted variant="control">
                  {currency}
                </AppText>
              }
            />
          </View>
        )}
      </View>
      {(textProblem ?? bidProblem) && (
        <AppText variant="labelStrong" tone="error" style={styles.problem}>
          {[textProblem, bidProblem].filter(Boolean).join(' ')}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, columnGap: space.sm, marginBottom: space.xs },
  keyword: { flexGrow: 100, flexBasis: 260 },
  problem: { width: '100%' },
  remove: { marginRight: -10 },
  terms: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  bid: { flexGrow: 1, maxWidth: '100%' },
});
