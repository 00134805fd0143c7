import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { ActionRow, ActionTile } from '@/components/inputs/ActionTile';
import { budgetText } from '@/components/reports/BudgetBar';
import { dotted } from '@/core/text/words';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { LEVEL_LABELS, nameOf, objectKey } from '@/features/ads/domain/object.rules';
import type { ObjectRef, ObjectView, Pausable } from '@/features/ads/domain/object.types';
import { parentsCaption } from '@/features/ads/domain/parents.rules';
import { useStatusControl } from '@/features/changes/application/useStatusControl';
import { settingsCaption } from '@/features/monitoring/domain/captions.rules';
import { evidenceFor } from '@/features/monitoring/domain/findings.rules';
import { exists, servingOf, servingRemark } from '@/features/monitoring/domain/serving.rules';

import { ReportScreen, type ListProps } from './ReportScreen';
import { StatusBadge } from './StatusBadge';
import { SummaryCard } from './SummaryCard';
import { useLines } from './useLines';
import type { ScopeView } from './useScope';

interface DetailProps {
  view: ScopeView;
  /** Left out where the platform has nothing below this level. */
  list?: Omit<ListProps, 'lines'>;
  /** `ActionTile`s, after Pause. */
  tiles?: ReactNode;
  children?: ReactNode;
}

function subtitleOf(object: Pausable, objects: ObjectView): string {
  const settings = settingsCaption(object, objects);
  if (object.level !== 'campaign') return `${settings}\n${parentsCaption(object, objects)}`.trim();
  const target = object.targetCpa && `Target CPA ${moneyText(object.targetCpa, 'setting')}`;
  return dotted(settings, budgetText(object.dailyBudget), target);
}

function ObjectDetail({
  object,
  view,
  list,
  tiles,
  children,
}: DetailProps & { object: Pausable }): ReactElement {
  const { objects } = view.reading.holdings;
  const lines = useLines(view.reading);
  const control = useStatusControl(object);
  const serving = servingOf(object, objects);
  const remark = evidenceFor(view.attention, objectKey(object)) ?? servingRemark(serving);
  const header = {
    title: nameOf(object),
    subtitle: subtitleOf(object, objects),
    badge: <StatusBadge serving={serving} mark={control.mark} />,
  };

  return (
    <ReportScreen view={view} header={header} list={list && { ...list, lines }}>
      {remark !== null && <Notice tone="warning" text={remark} />}
      <SummaryCard view={view} dailyBudget={object.level === 'campaign' ? object.dailyBudget : undefined} />
      <ActionRow>
        <ActionTile
          icon={control.verb === 'Pause' ? 'pause' : 'play'}
          label={control.verb}
          spokenLabel={`${control.verb} ${nameOf(object)}`}
          hint={control.barred ?? undefined}
          disabled={control.disabled}
          dimmed={control.barred !== null}
          onPress={control.press}
        />
        {tiles}
      </ActionRow>
      {children}
    </ReportScreen>
  );
}

/** The layout of a campaign, an ad group and a keyword: chart and totals, actions, then the level below. */
export function DetailScreen({
  subject,
  ...props
}: DetailProps & { subject: ObjectRef<Pausable['level']> }): ReactElement {
  const { objects } = props.view.reading.holdings;
  const object = objects.find(subject);
  if (object && exists(object, objects)) return <ObjectDetail object={object} {...props} />;

  const title = LEVEL_LABELS[subject.level];
  const empty = {
    icon: 'trash-outline',
    title: `This ${title.toLowerCase()} no longer exists`,
    detail: 'It was deleted. What it spent still counts in the totals above it.',
  } as const;
  return <ReportScreen view={props.view} header={{ title }} list={{ lines: [], empty }} />;
}
