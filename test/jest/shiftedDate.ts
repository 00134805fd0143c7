/** 15:05 in Los Angeles. The sample figures grow on the hour, so a test that starts here sees them stand still. */
export const AFTERNOON = '2027-03-10T23:05:00Z';

/** Moves `Date.now` and leaves timers and frames real. It uses nothing outside itself, so a page can run it. */
export function shiftDate(milliseconds: number) {
  const { now } = Date;
  Date.now = () => now() + milliseconds;
}
