import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { AppText } from '@/components/layout/AppText';
import { Card } from '@/components/layout/Card';
import { reconnect } from '@/features/account/application/signIn.thunks';

import { DeleteCredentialsSheet } from './DeleteCredentialsSheet';
import { SignInFailure } from './SignInFailure';
import { useAttempt } from './useAttempt';

/** Apple stopped accepting the stored credentials. They are kept, since the cause may only be the clock. */
export function RefusedCredentials({ message }: { message: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useAttempt();
  const [deleting, setDeleting] = useState(false);
  return (
    <Card>
      <SignInFailure {...(failure ?? { kind: 'signed-out', message })} />
      <AppText muted variant="detail">
        Your credentials are still on this device, and your campaigns run as before. Try them again, or enter
        new ones below.
      </AppText>
      <ButtonRow>
        <Button
          variant="danger"
          label="Delete"
          spokenLabel="Delete credentials"
          onPress={() => setDeleting(true)}
        />
        <Button label="Try again" busy={busy} onPress={() => run(() => dispatch(reconnect()))} />
      </ButtonRow>
      {deleting && <DeleteCredentialsSheet onClose={() => setDeleting(false)} />}
    </Card>
  );
}
