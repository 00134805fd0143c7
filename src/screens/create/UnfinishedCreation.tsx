import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { AppText } from '@/components/layout/AppText';
import { Card } from '@/components/layout/Card';
import { FormScreen } from '@/components/layout/FormScreen';
import { selectRunning } from '@/features/changes/application/activity.selectors';
import { batchClosed } from '@/features/changes/application/activity.slice';
import { creationOf, isUnsettled } from '@/features/changes/domain/activity.rules';
import type { Batch } from '@/features/changes/domain/activity.types';
import { creationNote, creationSteps } from '@/features/changes/domain/creationSteps.rules';
import { ItemRow } from '@/screens/changes/ItemRow';
import { STANDING_TONES, StandingBadge } from '@/screens/changes/StandingBadge';
import { useFollowUps } from '@/screens/changes/useFollowUps';

import { StepHeading } from './StepHeading';

const STILL_CHECKING =
  'Apple did not answer, and may still act on it. You can finish once that is known, within two minutes of being online.';

/** What exists of a campaign that is being created, or whose creation stopped. */
export function UnfinishedCreation({ batch }: { batch: Batch }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const running = useAppSelector((state) => selectRunning(state, batch.id));
  const { retry: finish } = useFollowUps(batch);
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
        onPress={() => dispatch(batchClosed(batch.id))}
      />
      <Button {...finish} disabled={finish.disabled || unsettled} />
    </ButtonRow>
  );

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
          {creationSteps(plan, batch).map(({ label, outcome, detail }) => (
            <ItemRow
              key={label}
              name={label}
              value={outcome ? undefined : running ? 'Waiting' : 'Not done'}
              badge={outcome && <StandingBadge standing={outcome} />}
              remark={detail}
              remarkTone={outcome && STANDING_TONES[outcome]}
            />
          ))}
        </View>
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
    </FormScreen>
  );
}
