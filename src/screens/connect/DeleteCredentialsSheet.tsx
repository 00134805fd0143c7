import type { ReactElement } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { AppText } from '@/components/layout/AppText';
import { Sheet } from '@/components/layout/Sheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { deleteCredentials } from '@/features/account/application/signIn.thunks';

import { UnsettledWarning } from './UnsettledWarning';
import { useAttempt } from './useAttempt';

const TITLE = 'Delete credentials?';

const SHORTFALLS = {
  'credentials-remain': {
    title: 'The credentials were not deleted',
    detail: 'The keychain refused. Unlock this device and try again.',
  },
  'data-remains': {
    title: 'Some stored figures remain',
    detail: 'The credentials are gone. The rest is removed when you next open Adtiller.',
  },
};

export function DeleteCredentialsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { busy, run } = useAttempt();

  async function erase(): Promise<void> {
    const outcome = await dispatch(deleteCredentials());
    if (outcome !== 'deleted') showToast({ tone: 'error', ...SHORTFALLS[outcome] });
  }

  return (
    <Sheet label={TITLE} onClose={onClose}>
      <SheetBody
        icon="trash-outline"
        tone="error"
        title={TITLE}
        footer={
          <ButtonRow>
            <Button variant="secondary" label="Cancel" disabled={busy} onPress={onClose} />
            <Button variant="danger" label="Delete" busy={busy} onPress={() => run(erase)} />
          </ButtonRow>
        }
      >
        <AppText>
          This removes your key, stored figures, drafts and activity from this device. You will need the
          private key to connect again.
        </AppText>
        <AppText variant="bodyStrong">Enabled campaigns keep running and spending.</AppText>
        <UnsettledWarning consequence="Adtiller will stop checking" />
      </SheetBody>
    </Sheet>
  );
}
