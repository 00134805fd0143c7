/** Far from any account's midnight, and from the turn of the hour, at which the sample figures grow. */
export const TEST_START = Date.parse('2027-03-10T20:05:00Z');

/** Real time that a test can also jump forward. Timers that a jump passes run at once. */
export function createTestClock(start = TEST_START) {
  let offset = start - Date.now();
  const timers = new Set<{ due: number; task: () => void; handle?: NodeJS.Timeout }>();
  const now = () => Date.now() + offset;

  const cancel = (timer) => {
    clearTimeout(timer.handle);
    timers.delete(timer);
  };
  const arm = (timer) => {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => {
        timers.delete(timer);
        timer.task();
      },
      Math.max(0, timer.due - now()),
    );
  };

  return {
    now,
    after(milliseconds: number, task: () => void) {
      const timer = { due: now() + milliseconds, task };
      timers.add(timer);
      arm(timer);
      return () => cancel(timer);
    },
    jump(milliseconds: number) {
      offset += milliseconds;
      timers.forEach(arm);
    },
  };
}
