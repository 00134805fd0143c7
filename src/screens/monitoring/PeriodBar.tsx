import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Segments } from '@/components/inputs/Segments';
import { AppText } from '@/components/layout/AppText';
import { formatMoment } from '@/core/format/dates';
import { PERIOD_OPTIONS } from '@/features/ads/domain/period.rules';
import { selectNow } from '@/features/monitoring/application/spend.selectors';
import { periodChosen } from '@/features/monitoring/application/view.slice';
import { datesCaption } from '@/features/monitoring/domain/captions.rules';
import { useIsTablet } from '@/hooks/useIsTablet';
import { FIXED_TEXT_SCALE, space } from '@/theme/scales';

import type { ScopeView } from './useScope';

/** A failure is told here too, since the notice that gives its reason may be a scroll away. */
function ageLead({ failure, lacking }: ScopeView['standing']): string {
  if (!failure) return 'Updated';
  return lacking ? 'Partly loaded' : 'Not refreshed since';
}

/** The period switch, over the real dates and the age of what is shown. */
export function PeriodBar({ view: { org, reading, standing } }: { view: ScopeView }): ReactElement {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const tablet = useIsTablet();
  const behind = reading.day !== reading.holdings.today;
  const caption = { muted: true, variant: 'label', maxFontSizeMultiplier: FIXED_TEXT_SCALE } as const;

  return (
    <View
      style={[styles.bar, tablet && styles.across, reading.scope.of === 'account' && styles.underTabHeader]}
    >
      {reading.scope.of !== 'attention' && (
        <View style={tablet && styles.half}>
          <Segments
            label="Period"
            options={PERIOD_OPTIONS}
            value={reading.period}
            onChange={(period) => dispatch(periodChosen(period))}
          />
        </View>
      )}
      <View style={[styles.captions, tablet && styles.half]}>
        <AppText {...caption} tone={behind ? 'warning' : undefined} style={styles.dates}>
          {datesCaption(reading, org.timeZone)}
        </AppText>
        {standing.age !== null && (
          <AppText {...caption} tone={standing.failure ? 'error' : undefined}>
            {`${ageLead(standing)} ${formatMoment(standing.age, now)}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingBottom: space.xs, gap: space.xs },
  across: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  half: { flex: 1 },
  underTabHeader: { paddingTop: 10 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingHorizontal: space.xs },
  dates: { flexGrow: 1, flexShrink: 1 },
});
