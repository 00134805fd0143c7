import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/inputs/IconButton';
import { AppText } from '@/components/layout/AppText';
import { BudgetBar } from '@/components/reports/BudgetBar';
import type { Note } from '@/components/reports/NoteLine';
import { ReportRow } from '@/components/reports/ReportRow';
import { SwipeRow } from '@/components/reports/SwipeRow';
import { campaignRef, MATCH_LABELS } from '@/features/ads/domain/object.rules';
import type { Keyword, Pausable } from '@/features/ads/domain/object.types';
import { useStatusControl } from '@/features/changes/application/useStatusControl';
import { dotted, parentsCaption, settingsCaption } from '@/features/monitoring/domain/captions.rules';
import type { ObjectLine } from '@/features/monitoring/domain/lines.rules';
import { spentToday, type Reading } from '@/features/monitoring/domain/reading.rules';
import { servingOf, servingRemark, type Serving } from '@/features/monitoring/domain/serving.rules';
import { isSwept } from '@/features/monitoring/domain/sweep.rules';
import { opacity } from '@/theme/scales';

import { FirstKeywords, showsFirstKeywords } from './FirstKeywords';
import { StatusBadge } from './StatusBadge';

export interface RowProps extends Pick<ComponentProps<typeof ReportRow>, 'loading' | 'selection'> {
  reading: Reading;
  /** Why it needs attention. */
  evidence?: string;
  onBid: (keyword: Keyword) => void;
}

function useOpenDetail({ level, id, campaignId, adGroupId }: ObjectLine['ref']): () => void {
  const { navigate } = useNavigation();
  return () => {
    if (level === 'campaign') navigate('CampaignDetail', { campaignId });
    else if (level === 'adGroup') navigate('AdGroupDetail', { campaignId, adGroupId: id });
    else if (adGroupId !== undefined) navigate('KeywordDetail', { campaignId, adGroupId, keywordId: id });
  };
}

function noteOf(serving: Serving, evidence: string | undefined): Note | null {
  if (evidence) return { tone: 'warning', text: evidence };
  // A problem with the whole account shows once, at the top.
  const text = servingRemark({
    ...serving,
    reasons: serving.reasons.filter(({ cause }) => cause !== 'account'),
  });
  return text
    ? { tone: serving.reasons.some(({ cause }) => cause === 'fault') ? 'warning' : 'neutral', text }
    : null;
}

/** A campaign, ad group or keyword, with its switch by button and by swipe. */
export function ObjectRow({
  line,
  object,
  reading,
  evidence,
  onBid,
  ...row
}: RowProps & { line: ObjectLine; object: Pausable }): ReactElement {
  const { objects } = reading.holdings;
  const control = useStatusControl(object);
  const openDetail = useOpenDetail(line.ref);
  const serving = servingOf(object, objects);
  const keyword = object.level === 'keyword' ? object : null;
  const parents = object.level === 'campaign' ? undefined : parentsCaption(object, objects);
  const manual = objects.find(campaignRef(object.campaignId))?.bidStrategy === 'MANUAL';
  const opensBid = keyword && manual && reading.scope.of !== 'attention';
  const pauses = control.verb === 'Pause';

  const buttons = (
    <>
      {keyword && (
        <IconButton outlined icon="analytics-outline" label={`Chart of ${line.name}`} onPress={openDetail} />
      )}
      <View style={control.barred !== null && !control.disabled && styles.barred}>
        <IconButton
          outlined
          icon={pauses ? 'pause' : 'play'}
          label={`${control.verb} ${line.name}`}
          hint={control.barred ?? dotted(keyword && MATCH_LABELS[keyword.matchType], parents)}
          disabled={control.disabled}
          onPress={control.press}
        />
      </View>
    </>
  );
  const place = isSwept(reading.scope) && (
    <AppText muted variant="label" numberOfLines={2}>
      {parents}
    </AppText>
  );

  return (
    <SwipeRow
      id={line.key}
      action={pauses ? 'pause' : 'resume'}
      disabled={control.disabled || Boolean(row.selection)}
      onSwipe={control.press}
    >
      <ReportRow
        {...row}
        title={line.name}
        subtitle={settingsCaption(object, objects)}
        onPress={opensBid ? () => onBid(keyword) : openDetail}
        badge={<StatusBadge serving={serving} mark={control.mark} />}
        buttons={buttons}
        note={noteOf(serving, evidence)}
        extra={
          object.level === 'campaign' ? (
            <BudgetBar spent={spentToday(reading, object)} budget={object.dailyBudget} />
          ) : (
            place
          )
        }
        metrics={line.metrics}
        footer={showsFirstKeywords(object, objects) && <FirstKeywords adGroup={object} reading={reading} />}
      />
    </SwipeRow>
  );
}

/** The figures of an object that a report has named, until the object itself arrives. */
export function NamedRow({ line, reading, loading }: RowProps & { line: ObjectLine }): ReactElement {
  const openDetail = useOpenDetail(line.ref);
  const subtitle = isSwept(reading.scope) ? parentsCaption(line.ref, reading.holdings.objects) : undefined;
  return (
    <ReportRow
      title={line.name}
      subtitle={subtitle}
      onPress={openDetail}
      metrics={line.metrics}
      loading={loading}
    />
  );
}

const styles = StyleSheet.create({ barred: { opacity: opacity.disabled } });
