import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/inputs/Button';
import { Tappable } from '@/components/inputs/Tappable';
import { Icon } from '@/components/layout/Icon';
import { selectReachable } from '@/features/account/application/account.selectors';
import { ACCESS_REASONS } from '@/features/changes/domain/gate.rules';
import { selectDraftUnsaved } from '@/features/wizard/application/wizard.selectors';
import { useLook, usePalette, type Look } from '@/theme/look';

interface WizardFooterProps {
  /** On the last step, what the button says in place of Next. */
  submitLabel?: string;
  problem?: string;
  onBack?: () => void;
  onNext: () => void;
}

export function WizardFooter({ submitLabel, problem, onBack, onNext }: WizardFooterProps): ReactElement {
  const styles = useLook(footerLook);
  const { ink } = usePalette();
  const unsaved = useAppSelector(selectDraftUnsaved);
  const blocked = !useAppSelector(selectReachable) && submitLabel !== undefined;
  return (
    <>
      {unsaved && (
        <Notice tone="warning" text="The draft could not be saved. It lasts until you close Adtiller." />
      )}
      {blocked && <Notice tone="warning" text={ACCESS_REASONS.offline} />}
      {problem && <Notice tone="error" text={problem} />}
      <View style={styles.buttons}>
        {onBack && (
          <Tappable aria-label="Back" onPress={onBack} style={styles.back}>
            <Icon name="arrow-back" color={ink} />
          </Tappable>
        )}
        <Button inBar label={submitLabel ?? 'Next'} disabled={blocked} onPress={onNext} style={styles.next} />
      </View>
    </>
  );
}

const footerLook = ({ palette, radius, size }: Look) =>
  StyleSheet.create({
    buttons: { flexDirection: 'row', gap: 10 },
    back: {
      width: size.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    next: { flex: 1 },
  });
