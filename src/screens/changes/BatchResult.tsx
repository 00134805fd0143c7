import type { ReactElement } from 'react';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { AppText } from '@/components/layout/AppText';
import { formatNumber } from '@/core/format/numbers';
import type { ObjectView } from '@/features/ads/domain/object.types';
import { selectBatch, selectRunning } from '@/features/changes/application/activity.selectors';
import { creationOf } from '@/features/changes/domain/activity.rules';
import type { Batch, Item } from '@/features/changes/domain/activity.types';
import { batchSummary, standingOfBatch } from '@/features/changes/domain/batchText.rules';
import { creationNote, creationSteps, type Step } from '@/features/changes/domain/creationSteps.rules';
import { describeLine } from '@/features/changes/domain/manyText.rules';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import { SheetList } from './SheetList';
import { StepRow } from './StepRow';
import { useFollowUps } from './useFollowUps';

const UNANSWERED = 'What Apple did not answer may still go through. Adtiller keeps checking for two minutes.';

function faultsFirst(items: readonly Item[]): Item[] {
  return [...items.filter(({ reason }) => reason), ...items.filter(({ reason }) => !reason)];
}

function stepOf({ change, outcome, reason }: Item, objects: ObjectView): Step & { place: string } {
  const { name, place } = describeLine(change, objects);
  return { label: name, place, outcome, detail: reason };
}

function Result({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactElement {
  const { id, orgId, items } = batch;
  const running = useAppSelector((state) => selectRunning(state, id));
  const objects = useAppSelector((state) => selectObjects(state, orgId));
  const { retry, undo } = useFollowUps(batch);
  const { icon, title, detail } = batchSummary(batch);
  const plan = creationOf(batch)?.plan;
  const answered = items.filter(({ outcome }) => outcome !== 'sending').length;
  const notes = [
    standingOfBatch(batch) === 'not-confirmed' && UNANSWERED,
    plan && !running && creationNote(batch),
  ];

  return (
    <SheetList<Step | Item>
      icon={icon}
      title={title}
      subtitle={detail}
      footer={
        <>
          {retry && undo && <Button {...undo} variant="text" compact />}
          <ButtonRow>
            <Button label={running ? 'Hide' : 'Close'} variant="secondary" onPress={onClose} />
            {undo && !retry && <Button {...undo} variant="secondary" />}
            {retry && <Button {...retry} />}
          </ButtonRow>
        </>
      }
      rows={plan ? creationSteps(plan, batch) : faultsFirst(items)}
      renderRow={(row) => <StepRow step={'change' in row ? stepOf(row, objects) : row} running={running} />}
    >
      {running && !plan && items.length > 1 && (
        <ProgressBar
          label={`${formatNumber(answered)} of ${formatNumber(items.length)} answered`}
          done={answered}
          total={items.length}
        />
      )}
      {notes.some(Boolean) && (
        <AppText muted variant="detail">
          {notes.filter(Boolean).join(' ')}
        </AppText>
      )}
    </SheetList>
  );
}

/** A batch's progress and its result, by item or by step. Closing it stops nothing. */
export function BatchResult({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const batch = useAppSelector((state) => selectBatch(state, id));
  return batch ? <Result batch={batch} onClose={onClose} /> : null;
}
