import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import type { Failure } from '@/core/api/failure';

// Apple answers every one of these with the same "invalid_client".
const WHAT_TO_CHECK =
  'Check that the three IDs match Apple’s API page, that the public key saved there belongs to this ' +
  'private key, and that this device’s clock is right.';

interface SignInFailureProps extends Pick<Failure, 'kind' | 'message'> {
  /** Shown if Apple refused the credentials. */
  advice?: string;
}

export function SignInFailure({ kind, message, advice = WHAT_TO_CHECK }: SignInFailureProps): ReactElement {
  return <Notice tone="error" text={message} detail={kind === 'signed-out' ? advice : undefined} />;
}
