import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Button } from '@/components/inputs/Button';
import { AppText } from '@/components/layout/AppText';
import { draftCleared } from '@/features/wizard/application/wizard.reducer';
import { STEPS, type WizardStep } from '@/features/wizard/domain/wizard.types';
import { FIXED_TEXT_SCALE, size, space } from '@/theme/scales';

const NUMBERED_STEPS = STEPS.indexOf('review');

interface WizardProgressProps {
  orgId: number;
  step: WizardStep;
  /** There is something to discard. */
  begun: boolean;
}

export function WizardProgress({ orgId, step, begun }: WizardProgressProps): ReactElement {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const number = STEPS.indexOf(step) + 1;
  const label =
    step === 'review' ? `All ${NUMBERED_STEPS} steps done` : `Step ${number} of ${NUMBERED_STEPS}`;
  const close = (): void => setAsking(false);

  function discard(): void {
    dispatch(draftCleared({ orgId }));
    close();
  }

  return (
    <View style={styles.frame}>
      <View style={styles.line}>
        <AppText muted variant="control" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
          {label}
        </AppText>
        {begun && <Button compact inBar variant="text" label="Start over" onPress={() => setAsking(true)} />}
      </View>
      <ProgressBar label={label} done={number} total={STEPS.length} />
      {asking && <DiscardSheet onStay={close} onDiscard={discard} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: -space.md, marginBottom: space.xs },
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.sm,
  },
});
