import { useMemo, useState, type ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { shareOfCampaigns } from '@/features/monitoring/domain/captions.rules';
import { findingLines } from '@/features/monitoring/domain/findings.rules';
import { CAMPAIGNS } from '@/features/monitoring/domain/parts.rules';
import { accountProblem } from '@/features/monitoring/domain/serving.rules';

import { ReportScreen, type ListProps } from './ReportScreen';
import { SweepProgress } from './SweepProgress';
import { useScope } from './useScope';

const ALL_WELL: ListProps['empty'] = {
  icon: 'checkmark-circle-outline',
  tone: 'success',
  title: 'Nothing needs attention',
  detail: 'No campaign is stuck, and nothing is spending without results.',
};
const NOTHING_ELSE: ListProps['empty'] = { icon: 'search-outline', title: 'Nothing else was found' };
const NONE_SO_FAR: ListProps['empty'] = {
  icon: 'search-outline',
  title: 'Nothing found so far',
  detail: 'Part of the account has not been checked.',
};

/** What is stuck or wasting money, with the evidence. */
export function AttentionScreen(): ReactElement {
  const [everyCampaign, setEveryCampaign] = useState(false);
  const view = useScope({ of: 'attention', everyCampaign });
  const { reading, standing, reachable } = view;
  const { findings, checked, total, thorough } = view.attention;
  const problem = accountProblem(view.org, reading.holdings.objects.list(CAMPAIGNS));
  const noFindings = problem ? NOTHING_ELSE : ALL_WELL;
  const lines = useMemo(() => findingLines(reading, findings), [reading, findings]);

  return (
    <ReportScreen
      view={view}
      header={{ title: 'Needs attention', subtitle: 'Judged on the last 7 days' }}
      list={{ lines, noun: 'item', empty: thorough ? noFindings : NONE_SO_FAR }}
    >
      {problem && <Notice tone="error" text={problem} />}
      <SweepProgress standing={standing} />
      {standing.coverage.total < total && (
        <Notice
          tone="neutral"
          text={`${shareOfCampaigns(checked, total)} checked`}
          action={{ label: 'Check all', disabled: !reachable, onPress: () => setEveryCampaign(true) }}
        />
      )}
    </ReportScreen>
  );
}
