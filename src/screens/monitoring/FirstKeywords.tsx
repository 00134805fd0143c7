import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import type { AdGroup, ObjectView, Pausable } from '@/features/ads/domain/object.types';
import { keywordsOf } from '@/features/monitoring/domain/parts.rules';
import { loneAdGroup } from '@/features/monitoring/domain/plan.rules';
import { reportIn, type Reading } from '@/features/monitoring/domain/reading.rules';
import { inReportOrder } from '@/features/monitoring/domain/reports.rules';
import { useLook, type Look } from '@/theme/look';

const SHOWN = 5;

export function showsFirstKeywords(object: Pausable, objects: ObjectView): object is AdGroup {
  if (object.level !== 'adGroup') return false;
  const { id, campaignId } = object;
  const lone = loneAdGroup(objects.list({ level: 'adGroup', campaignId }));
  return lone?.id === id && objects.list(keywordsOf(campaignId, id)).length > 0;
}

/** The top keywords of a campaign's only ad group, which save opening it. */
export function FirstKeywords({ adGroup, reading }: { adGroup: AdGroup; reading: Reading }): ReactElement {
  const styles = useLook(keywordsLook);
  const scope = keywordsOf(adGroup.campaignId, adGroup.id);
  const keywords = inReportOrder(reading.holdings.objects.list(scope), reportIn(reading, scope));
  return (
    <View accessible style={styles.keywords}>
      <AppText muted variant="label">
        Keywords
      </AppText>
      {keywords.slice(0, SHOWN).map(({ id, text }) => (
        <View key={id} style={styles.pill}>
          <AppText variant="labelStrong" numberOfLines={1}>
            {text}
          </AppText>
        </View>
      ))}
      {keywords.length > SHOWN && (
        <AppText muted variant="label">
          and more
        </AppText>
      )}
    </View>
  );
}

const keywordsLook = ({ palette, radius, space }: Look) =>
  StyleSheet.create({
    keywords: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    pill: {
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: space.xs,
      borderRadius: radius.pill,
      backgroundColor: palette.well,
    },
  });
