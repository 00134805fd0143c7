import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { Button } from '@/components/inputs/Button';
import { connect, getOfferedLogin } from '@/features/account/application/signIn.thunks';

import { SignInFailure } from './SignInFailure';
import { useAttempt } from './useAttempt';

/** Connects in one tap, in a build whose services offer a login. */
export function OfferedLogin(): ReactElement | null {
  const dispatch = useAppDispatch();
  const [offer] = useState(() => dispatch(getOfferedLogin()));
  const { busy, failure, run } = useAttempt();
  if (!offer) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="flash-outline"
        label={offer.label}
        busy={busy}
        onPress={() => run(async () => dispatch(connect(await offer.load())))}
      />
      {failure && <SignInFailure {...failure} />}
    </>
  );
}
