import { DEVICES } from '../../dev/tour/devices';
import { TOUR } from '../../dev/tour/tour';
import { SCHEMES, takeWalk } from '../../dev/tour/walker';
import { accessFaults, layoutFaults } from './support/faults';
import { expect, test } from './support/test';

const CORE_JOB = ['watching', 'drillingDown', 'pausing', 'pausingMany', 'longNames'];

const ROUNDS = [
  {
    claim: 'fits a small phone and passes axe-core, in light and dark',
    walks: Object.keys(TOUR),
    device: DEVICES.small,
    schemes: SCHEMES,
    checks: [layoutFaults, accessFaults],
  },
  { claim: 'works at 200% text', walks: CORE_JOB, device: DEVICES['large-text'] },
  { claim: 'fits a tablet', walks: ['drillingDown', 'longNames'], device: DEVICES.tablet },
];

test.use({ startAt: null });

for (const { claim, walks, device, schemes = ['light'], checks = [layoutFaults] } of ROUNDS) {
  for (const name of walks) {
    test(`the ${name} walk ${claim}`, async ({ page, standIn }) => {
      test.slow();
      async function look(stop, scheme) {
        for (const check of checks) expect.soft(await check(page), `${stop}, ${scheme}`).toEqual([]);
      }
      await takeWalk(TOUR[name], { page, standIn, device, schemes, look });
    });
  }
}
