import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Button } from '@/components/inputs/Button';
import { Card } from '@/components/layout/Card';
import { IconTile } from '@/components/layout/IconTile';
import { RowLabel } from '@/components/layout/RowLabel';
import { selectPremium } from '@/features/premium/application/premium.selectors';
import { requirePremium } from '@/features/premium/application/premium.thunks';
import { RestoreButton } from '@/screens/premium/RestoreButton';
import { space } from '@/theme/scales';

export function PlanCard(): ReactElement {
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectPremium);
  return (
    <Card style={styles.card}>
      <View style={styles.plan}>
        <IconTile icon={premium ? 'sparkles' : 'sparkles-outline'} size={44} />
        {premium ? (
          <RowLabel strong label="Adtiller Premium" detail="Everything is unlocked." />
        ) : (
          <RowLabel strong label="Free plan" detail="View, pause and resume in one organization." />
        )}
      </View>
      {!premium && (
        <Button label="Get Premium" onPress={() => void dispatch(requirePremium())} style={styles.offer} />
      )}
      <RestoreButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
  plan: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  offer: { marginTop: space.sm },
});
