import { useAppSelector } from '@/bootstrap/store.hooks';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { PERIOD_LABELS } from '@/features/ads/domain/period.rules';
import type { Proposal } from '@/features/changes/application/proposal.slice';
import { isPause } from '@/features/changes/domain/change.rules';
import type { Change } from '@/features/changes/domain/change.types';
import { selectPeriod, selectSpend } from '@/features/monitoring/application/spend.selectors';

/** For a pause, what its object spent: "296.40 USD in 7d". Null when that is not known. */
export function useSpendText({ orgId, pauseAll }: Proposal, change: Change): string | null {
  return useAppSelector((state) => {
    // Pause all goes by today's spend, so its list shows that.
    const period = pauseAll ? 'TODAY' : selectPeriod(state);
    const spend = 'target' in change && isPause(change) && selectSpend(state, orgId, change.target, period);
    if (!spend) return null;
    return `${moneyText(spend, 'metric')} ${period === 'TODAY' ? 'today' : `in ${PERIOD_LABELS[period]}`}`;
  });
}
