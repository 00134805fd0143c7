import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Notice } from '@/components/feedback/Notice';
import { Pulse } from '@/components/feedback/Pulse';
import { SkeletonBar } from '@/components/feedback/SkeletonCards';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/inputs/Button';
import { AppText } from '@/components/layout/AppText';
import { Icon } from '@/components/layout/Icon';
import { RowLabel } from '@/components/layout/RowLabel';
import { Sheet } from '@/components/layout/Sheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { promptDismissed, setbackShown } from '@/features/premium/application/premium.reducer';
import { selectPurchaseState } from '@/features/premium/application/premium.selectors';
import { buyPremium } from '@/features/premium/application/premium.thunks';
import { useLook, usePalette, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';

import { RestoreButton } from './RestoreButton';
import { SETBACK_MESSAGES } from './setbackMessages';

const TITLE = 'Adtiller Premium';

const UNLOCKS = [
  'Edit bids, budgets and other settings',
  'Add keywords and negative keywords',
  'Create campaigns',
  'Switch between organizations',
];

/** The app's one purchase prompt. While it is closed, what the store has to say becomes a toast. */
export function PremiumSheet(): ReactElement | null {
  const styles = useLook(promptLook);
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { prompting, price, busy, setback } = useAppSelector(selectPurchaseState);

  useEffect(() => {
    if (!setback || prompting) return;
    showToast(SETBACK_MESSAGES[setback]);
    dispatch(setbackShown());
  }, [dispatch, setback, prompting]);

  if (!prompting) return null;

  const dismiss = (): void => void dispatch(promptDismissed());
  const shownSetback = setback ?? (price === null && !busy ? 'unavailable' : null);
  const message = shownSetback && SETBACK_MESSAGES[shownSetback];

  return (
    <Sheet label={TITLE} onClose={dismiss}>
      <SheetBody
        icon="sparkles"
        title={TITLE}
        subtitle="Viewing, pausing and resuming stay free."
        onClose={dismiss}
        footer={
          <>
            <Button
              label={price ? `Unlock for ${price}` : 'Unlock'}
              busy={busy === 'buying'}
              disabled={busy === 'restoring'}
              onPress={() => void dispatch(buyPremium())}
            />
            <RestoreButton />
          </>
        }
      >
        {message && <Notice tone={message.tone} text={message.title} detail={message.detail} />}
        {UNLOCKS.map((unlock) => (
          <View key={unlock} style={styles.row}>
            <Icon name="checkmark-circle" color={palette.tones.success.ink} />
            <RowLabel label={unlock} />
          </View>
        ))}
        {price !== null && (
          <View accessible style={[styles.row, styles.plan]}>
            <RowLabel strong label="One payment" detail="No subscription" />
            {price ? (
              <AppText variant="hero" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
                {price}
              </AppText>
            ) : (
              <Pulse>
                <SkeletonBar width={90} height={28} />
              </Pulse>
            )}
          </View>
        )}
      </SheetBody>
    </Sheet>
  );
}

const promptLook = ({ palette, radius, space }: Look) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    plan: {
      marginTop: space.xs,
      padding: space.card,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: palette.accent,
    },
  });
