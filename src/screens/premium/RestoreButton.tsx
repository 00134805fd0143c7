import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/inputs/Button';
import { selectPurchaseState } from '@/features/premium/application/premium.selectors';
import { restorePurchase } from '@/features/premium/application/premium.thunks';

export function RestoreButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { busy } = useAppSelector(selectPurchaseState);

  async function restore(): Promise<void> {
    if (await dispatch(restorePurchase())) showToast({ tone: 'success', title: 'Premium restored' });
  }

  return (
    <Button
      compact
      variant="text"
      label="Restore purchase"
      busy={busy === 'restoring'}
      disabled={busy === 'buying'}
      onPress={() => void restore()}
    />
  );
}
