import { ApiError, failureOf, type Failure } from '@/core/api/failure';
import type { Clock } from '@/core/time/clock';

import type { Credentials } from './credentials.types';
import { parsePrivateKey } from './privateKey';
import type { TokenCall } from './tokenCall';
import { createTokenKeeper, isFresh, type Token, type TokenKeeper } from './tokenKeeper';
import type { Vault } from './vault';

export const CREDENTIALS_CHANGED: Failure = {
  kind: 'signed-out',
  message: 'The credentials were replaced or deleted.',
  unanswered: false,
};
const NO_CREDENTIALS: Failure = {
  kind: 'signed-out',
  message: 'Connect your Apple Ads account first.',
  unanswered: false,
};

/** One set of credentials in use. A call keeps the sign-in that it began under, and never borrows another's token. */
export interface SignIn extends TokenKeeper {
  hasEnded(): boolean;
}

export interface SignIns {
  /** The sign-in of whatever the keychain holds. */
  stored(): SignIn;
  /** Stores the credentials, and ends the earlier sign-in, only once `test` has passed with them. */
  replace<Result>(credentials: Credentials, test: (trial: SignIn) => Promise<Result>): Promise<Result>;
  /** Ends every sign-in at once, those on trial too, and then empties the keychain. */
  remove(): Promise<void>;
}

interface Parts {
  vault: Vault;
  tokenCall: TokenCall;
  clock: Clock;
  onRefused(message: string): void;
  onEnded(): void;
}

function tidy({ clientId, teamId, keyId, privateKeyPem }: Credentials): Credentials {
  const key = parsePrivateKey(privateKeyPem);
  if (!key.value) throw new ApiError({ kind: 'refused', message: key.problem, unanswered: false });
  return {
    clientId: clientId.trim(),
    teamId: teamId.trim(),
    keyId: keyId.trim(),
    privateKeyPem: key.value.pem,
  };
}

export function createSignIns({ vault, tokenCall, clock, onRefused, onEnded }: Parts): SignIns {
  let stored = openStored();
  let removals = 0;

  function requestToken(credentials: Credentials, signIn: SignIn): Promise<Token> {
    return tokenCall(credentials, () => {
      if (signIn.hasEnded()) throw new ApiError(CREDENTIALS_CHANGED);
    });
  }

  async function obtainStored(signIn: SignIn, replacing: boolean): Promise<Token> {
    const credentials = await vault.readCredentials();
    if (!credentials) throw new ApiError(NO_CREDENTIALS);
    const kept = replacing ? null : await vault.readToken(credentials);
    if (kept && isFresh(kept, clock)) return kept;

    try {
      const token = await requestToken(credentials, signIn);
      await vault.saveToken(credentials, token);
      return token;
    } catch (error) {
      const { kind, message } = failureOf(error);
      if (kind === 'signed-out' && !signIn.hasEnded()) onRefused(message);
      throw error;
    }
  }

  function openStored(token?: Token): SignIn {
    const signIn: SignIn = {
      ...createTokenKeeper(clock, (replacing) => obtainStored(signIn, replacing), token),
      hasEnded: () => signIn !== stored,
    };
    return signIn;
  }

  return {
    stored: () => stored,

    async replace(given, test) {
      const credentials = tidy(given);
      const removalsBefore = removals;
      const trial: SignIn = {
        ...createTokenKeeper(clock, () => requestToken(credentials, trial)),
        hasEnded: () => removals !== removalsBefore,
      };
      const result = await test(trial);
      const token = await trial.current();

      if (!trial.hasEnded()) await vault.saveCredentials(credentials);
      // A removal during the save has its turn at the keychain next.
      if (trial.hasEnded()) throw new ApiError(CREDENTIALS_CHANGED);
      stored = openStored(token);
      onEnded();
      await vault.saveToken(credentials, token);
      return result;
    },

    remove() {
      removals += 1;
      stored = openStored();
      const emptied = vault.empty();
      onEnded();
      return emptied;
    },
  };
}
