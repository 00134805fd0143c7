import type { ReactElement } from 'react';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { Button } from '@/components/inputs/Button';
import { HistoryRow } from '@/components/layout/HistoryRow';
import { formatTime } from '@/core/format/dates';
import { dotted } from '@/core/text/words';
import { selectOrg } from '@/features/account/application/account.selectors';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { selectRunning } from '@/features/changes/application/activity.selectors';
import type { Batch } from '@/features/changes/domain/activity.types';
import { batchSummary, standingOfBatch } from '@/features/changes/domain/batchText.rules';

import { StandingBadge } from './StandingBadge';
import { useFollowUps } from './useFollowUps';

function reasonText({ items }: Batch): string | undefined {
  const reason = items.find((item) => item.reason)?.reason;
  return reason && items.length > 1 ? 'Tap for the reasons' : reason;
}

export function ActivityRow({ batch, onOpen }: { batch: Batch; onOpen: (id: string) => void }): ReactElement {
  const { orgId } = useActiveOrg();
  const otherOrg = useAppSelector((state) => batch.orgId !== orgId && selectOrg(state, batch.orgId)?.name);
  const running = useAppSelector((state) => selectRunning(state, batch.id));
  const { retry, undo } = useFollowUps(batch);
  const action = retry ?? undo;
  const { icon, title, detail } = batchSummary(batch);

  return (
    <HistoryRow
      icon={icon}
      title={title}
      detail={detail}
      note={dotted(formatTime(batch.at), otherOrg, reasonText(batch))}
      badge={<StandingBadge standing={running ? 'sending' : standingOfBatch(batch)} />}
      action={
        action && <Button {...action} compact variant="text" spokenLabel={`${action.label}: ${title}`} />
      }
      onPress={() => onOpen(batch.id)}
    />
  );
}
