import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/inputs/IconButton';
import { AppText } from '@/components/layout/AppText';
import { BudgetBar } from '@/components/reports/BudgetBar';
import type { Note } from '@/components/reports/NoteLine';
import { ReportRow } from '@/components/reports/ReportRow';
import { SwipeRow } from '@/components/reports/SwipeRow';
import { dotted } from '@/core/text/words';
import { campaignRef, MATCH_LABELS, nameOf, objectKey } from '@/features/ads/domain/object.rules';
import type { Keyword, Pausable } from '@/features/ads/domain/object.types';
import { parentsCaption } from '@/features/ads/domain/parents.rules';
import type { Metrics } from '@/features/ads/domain/report.types';
import { useStatusControl } from '@/features/changes/application/useStatusControl';
import { settingsCaption } from '@/features/monitoring/domain/captions.rules';
import type { Reading } from '@/features/monitoring/domain/reading.rules';
import { servingOf, servingRemark, type Serving } from '@/features/monitoring/domain/serving.rules';
import { isSwept } from '@/features/monitoring/domain/sweep.rules';
import { spentToday } from '@/features/monitoring/domain/totals.rules';

import { ChartButton } from './ChartButton';
import { FirstKeywords, showsFirstKeywords } from './FirstKeywords';
import { StatusBadge } from './StatusBadge';

export interface RowProps extends Pick<ComponentProps<typeof ReportRow>, 'loading' | 'selection'> {
  reading: Reading;
  /** Why it needs attention. */
  evidence?: string;
  onBid: (keyword: Keyword) => void;
}

interface ObjectRowProps extends RowProps {
  object: Pausable;
  metrics: Metrics | null;
  onOpen?: () => void;
}

function noteOf(serving: Serving, evidence: string | undefined): Note | null {
  if (evidence) return { tone: 'warning', text: evidence };
  // A problem with the whole account shows once, at the top.
  const reasons = serving.reasons.filter(({ cause }) => cause !== 'account');
  const text = servingRemark({ ...serving, reasons });
  if (!text) return null;
  return { tone: reasons.some(({ cause }) => cause === 'fault') ? 'warning' : 'neutral', text };
}

/** A campaign, ad group or keyword, with its switch by button and by swipe. */
export function ObjectRow({
  object,
  reading,
  evidence,
  onOpen,
  onBid,
  ...row
}: ObjectRowProps): ReactElement {
  const { objects } = reading.holdings;
  const control = useStatusControl(object);
  const name = nameOf(object);
  const serving = servingOf(object, objects);
  const keyword = object.level === 'keyword' ? object : null;
  const parents = object.level === 'campaign' ? undefined : parentsCaption(object, objects);
  const manual = objects.find(campaignRef(object.campaignId))?.bidStrategy === 'MANUAL';
  const opensBid = keyword && manual && reading.scope.of !== 'attention';
  const pauses = control.verb === 'Pause';

  const buttons = (
    <>
      {keyword && onOpen && <ChartButton name={name} onPress={onOpen} />}
      <IconButton
        outlined
        icon={pauses ? 'pause' : 'play'}
        label={`${control.verb} ${name}`}
        hint={control.barred ?? dotted(keyword && MATCH_LABELS[keyword.matchType], parents)}
        disabled={control.disabled}
        dimmed={control.barred !== null}
        onPress={control.press}
      />
    </>
  );
  const place = isSwept(reading.scope) && (
    <AppText muted variant="label" numberOfLines={2}>
      {parents}
    </AppText>
  );

  return (
    <SwipeRow
      id={objectKey(object)}
      action={pauses ? 'pause' : 'resume'}
      disabled={control.disabled || Boolean(row.selection)}
      onSwipe={control.press}
    >
      <ReportRow
        {...row}
        title={name}
        subtitle={settingsCaption(object, objects)}
        onPress={opensBid ? () => onBid(keyword) : onOpen}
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
        footer={showsFirstKeywords(object, objects) && <FirstKeywords adGroup={object} reading={reading} />}
      />
    </SwipeRow>
  );
}
