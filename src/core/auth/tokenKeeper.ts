import type { Clock } from '@/core/time/clock';

const RENEW_EARLY_MS = 60_000;

export interface Token {
  value: string;
  expiresAt: number;
}

export interface TokenKeeper {
  /** A token with time left on it. All who ask during a renewal share that one. */
  current(): Promise<Token>;
  /** Marks a token that Apple turned down. It does nothing once that token has been replaced. */
  spoil(token: Token): void;
}

export function isFresh({ expiresAt }: Token, clock: Clock): boolean {
  return clock.now() < expiresAt - RENEW_EARLY_MS;
}

/** `obtain` is told whether an earlier token has run out or been turned down. */
export function createTokenKeeper(
  clock: Clock,
  obtain: (replacing: boolean) => Promise<Token>,
  initial?: Token,
): TokenKeeper {
  let held = initial;
  let renewal: Promise<Token> | undefined;

  return {
    async current() {
      if (held && isFresh(held, clock)) return held;
      renewal ??= obtain(held !== undefined)
        .then((token) => (held = token))
        .finally(() => (renewal = undefined));
      return renewal;
    },
    spoil(token) {
      if (token === held) held = { ...token, expiresAt: -Infinity };
    },
  };
}
