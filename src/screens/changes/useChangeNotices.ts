import { useNavigation } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import type { RootState } from '@/bootstrap/store.types';
import { countOf, formatNumber } from '@/core/format/numbers';
import { selectReachable } from '@/features/account/application/account.selectors';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import {
  selectRunning,
  selectBatchesToReadBack,
  selectUnfinishedCreation,
} from '@/features/changes/application/activity.selectors';
import { batchesDismissed } from '@/features/changes/application/activity.slice';
import { selectFailedPauses } from '@/features/changes/application/failedPauses.selectors';
import { proposeRetry } from '@/features/changes/application/followUp.thunks';
import {
  selectMaybeRunning,
  selectResumeSet,
  selectUnfinishedPauseAll,
} from '@/features/changes/application/pauseAll.selectors';
import { proposeResumeSet } from '@/features/changes/application/pauseAll.thunks';
import { propose } from '@/features/changes/application/proposal.thunks';
import { campaignsReleased } from '@/features/changes/application/resumeSet.slice';
import { creationOf, isUnconfirmed, isUnsettled } from '@/features/changes/domain/activity.rules';
import type { Batch } from '@/features/changes/domain/activity.types';
import { stillRunningText } from '@/features/changes/domain/news.rules';
import type { Tone } from '@/theme/palette';

export interface ChangeNotice {
  key: string;
  tone: Tone;
  text: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  onPress?: () => void;
  onDismiss?: () => void;
}

function ifStopped(state: RootState, batch: Batch | undefined): Batch | undefined {
  return batch && !selectRunning(state, batch.id) ? batch : undefined;
}

/** What the change path has for the Campaigns tab's notice line, most urgent first. */
export function useChangeNotices(): ChangeNotice[] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { orgId } = useActiveOrg();
  const disabled = !useAppSelector(selectReachable);
  const pauseAll = useAppSelector((state) => ifStopped(state, selectUnfinishedPauseAll(state, orgId)));
  const running = useAppSelector((state) => (pauseAll ? selectMaybeRunning(state, orgId).length : 0));
  const creation = useAppSelector((state) => ifStopped(state, selectUnfinishedCreation(state, orgId)));
  const failed = useAppSelector((state) => selectFailedPauses(state, orgId));
  const resumeSet = useAppSelector((state) => selectResumeSet(state, orgId));
  const unconfirmed = useAppSelector(selectBatchesToReadBack)
    .flatMap(({ items }) => items)
    .filter(isUnconfirmed).length;

  const finishing = (
    { id, items }: Batch,
    label: string,
  ): Pick<ChangeNotice, 'key' | 'action' | 'onDismiss'> => ({
    key: id,
    action: { label, disabled, onPress: () => void dispatch(proposeRetry(id)) },
    onDismiss: items.some(isUnsettled) ? undefined : () => dispatch(batchesDismissed([id])),
  });

  const notices: ChangeNotice[] = [];
  if (pauseAll) {
    const label = running > 0 ? 'Pause the rest' : 'Check again';
    notices.push({ tone: 'error', text: stillRunningText(running), ...finishing(pauseAll, label) });
  }
  if (failed.length > 0) {
    // A batch holds one level. The notice comes back for any other.
    const level = failed[0]?.change.target.level;
    const changes = failed.map(({ change }) => change).filter(({ target }) => target.level === level);
    notices.push({
      key: 'failed',
      tone: 'error',
      text: `${countOf(failed.length, 'pause')} failed`,
      action: { label: 'Pause again', disabled, onPress: () => void dispatch(propose({ orgId, changes })) },
      onDismiss: () => dispatch(batchesDismissed([...new Set(failed.map(({ batchId }) => batchId))])),
    });
  }
  if (unconfirmed > 0) {
    const text = `${countOf(unconfirmed, 'change is', 'changes are')} not confirmed`;
    notices.push({
      key: 'unconfirmed',
      tone: 'warning',
      text,
      onPress: () => navigation.navigate('Activity'),
    });
  }
  if (resumeSet.length > 0) {
    notices.push({
      key: 'resume',
      tone: 'info',
      text: `${formatNumber(resumeSet.length)} paused`,
      action: { label: 'Resume these', disabled, onPress: () => void dispatch(proposeResumeSet(orgId)) },
      onDismiss: () => dispatch(campaignsReleased(resumeSet)),
    });
  }
  if (creation && !creation.dismissed) {
    const text = `${creationOf(creation)?.plan.campaign.name} is not finished`;
    notices.push({ tone: 'warning', text, ...finishing(creation, 'Finish') });
  }
  return notices;
}
