import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { AppText } from '@/components/layout/AppText';
import { Card } from '@/components/layout/Card';
import { FormScreen } from '@/components/layout/FormScreen';
import { selectRunning } from '@/features/changes/application/activity.selectors';
import { batchClosed } from '@/features/changes/application/activity.slice';
import { requestAccess } from '@/features/changes/application/proposal.thunks';
import { creationOf, isUnsettled } from '@/features/changes/domain/activity.rules';
import type { Batch } from '@/features/changes/domain/activity.types';
import { creationNote, creationSteps } from '@/features/changes/domain/creationSteps.rules';
import { selectRemainder } from '@/features/wizard/application/wizard.selectors';
import { abandonCreation, editRemainder } from '@/features/wizard/application/wizard.thunks';
import { StepRow } from '@/screens/changes/StepRow';
import { useFollowUps } from '@/screens/changes/useFollowUps';

import { StepHeading } from './StepHeading';

const STILL_CHECKING =
  'Apple did not answer, and may still act on it. You can finish once that is known, within two minutes of being online.';
const LOST_BY_LEAVING = 'The campaign stays as it is. Whatever has not been created is lost.';

/** What exists of a campaign that is being created, or whose creation stopped. */
export function UnfinishedCreation({ batch }: { batch: Batch }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const running = useAppSelector((state) => selectRunning(state, batch.id));
  const { retry: finish } = useFollowUps(batch);
  const remainder = useAppSelector((state) => selectRemainder(state, batch.orgId));
  const [leaving, setLeaving] = useState(false);
  const creation = creationOf(batch);
  if (!creation) return null;

  const { plan, campaignId } = creation;
  const unsettled = batch.items.some(isUnsettled);
  const note = unsettled ? STILL_CHECKING : creationNote(batch);
  const footer = finish && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={campaignId === null ? 'Edit draft' : 'Leave as is'}
        disabled={unsettled}
        onPress={() => (campaignId === null ? dispatch(batchClosed(batch.id)) : setLeaving(true))}
      />
      <Button {...finish} disabled={finish.disabled || unsettled} />
    </ButtonRow>
  );

  async function editRest(): Promise<void> {
    if (remainder && (await dispatch(requestAccess(batch.orgId, 'createCampaign')))) {
      dispatch(editRemainder(batch.orgId, remainder));
    }
  }

  return (
    <FormScreen aboveDock footer={footer}>
      {running ? (
        <StepHeading title="Creating the campaign" lead="You can leave this tab in the meantime." />
      ) : (
        <StepHeading title="This campaign is not finished" lead="Finish adds only what is missing." />
      )}
      <Card>
        <AppText variant="cardTitle">{plan.campaign.name}</AppText>
        <View>
          {creationSteps(plan, batch).map((step) => (
            <StepRow key={step.label} step={step} running={running} />
          ))}
        </View>
        {remainder && finish && (
          <Button
            compact
            variant="secondary"
            label="Edit what is missing"
            locked={finish.locked}
            disabled={finish.disabled || unsettled}
            onPress={() => void editRest()}
          />
        )}
        {campaignId !== null && !running && (
          <Button
            compact
            variant="secondary"
            label="Open campaign"
            onPress={() => navigation.navigate('CampaignDetail', { campaignId })}
          />
        )}
      </Card>
      {note && !running && (
        <AppText muted variant="detail">
          {note}
        </AppText>
      )}
      {leaving && (
        <DiscardSheet
          detail={LOST_BY_LEAVING}
          onStay={() => setLeaving(false)}
          onDiscard={() => dispatch(abandonCreation(batch))}
        />
      )}
    </FormScreen>
  );
}
