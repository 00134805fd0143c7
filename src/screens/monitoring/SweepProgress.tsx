import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { AppText } from '@/components/layout/AppText';
import { shareOfCampaigns } from '@/features/monitoring/domain/captions.rules';
import type { Standing } from '@/features/monitoring/domain/standing.rules';
import { space } from '@/theme/scales';

/** How much of the account has loaded, for as long as that is not all of it. */
export function SweepProgress({ standing: { coverage } }: { standing: Standing }): ReactElement | null {
  const { loaded, total } = coverage;
  if (loaded === total) return null;
  const label = shareOfCampaigns(loaded, total);
  return (
    <View style={styles.line}>
      <AppText aria-hidden muted variant="label">
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label={label} done={loaded} total={total} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xs },
  bar: { flex: 1 },
});
