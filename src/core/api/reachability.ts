export interface Reachability {
  /** Takes the outcome of any request. One that got no reply proves nothing alone, so it sets off a probe. */
  note(replied: boolean): void;
  /** All who ask while a probe is out share it. */
  probe(): Promise<void>;
}

/** `ping` sends one small request, whose outcome comes to `note` like any other's. */
export function createReachability(
  ping: () => Promise<unknown>,
  onChange: (reachable: boolean) => void,
): Reachability {
  let reachable = true;
  let replies = 0;
  let probing: Promise<void> | undefined;

  function conclude(verdict: boolean): void {
    if (verdict === reachable) return;
    reachable = verdict;
    onChange(verdict);
  }

  async function runProbe(): Promise<void> {
    const repliesBefore = replies;
    await Promise.allSettled([ping()]);
    probing = undefined;
    if (replies === repliesBefore) conclude(false);
  }

  const probe = (): Promise<void> => (probing ??= runProbe());

  return {
    probe,
    note(replied) {
      if (replied) {
        replies += 1;
        conclude(true);
      } else {
        void probe();
      }
    },
  };
}
