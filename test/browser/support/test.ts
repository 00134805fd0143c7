import { test as base, expect } from '@playwright/test';
import { previewDir } from '../../../dev/scripts/paths';
import { startStandIn, type StandIn } from '../../../dev/stand-in/standIn';
import { allowLoopbackOnly, isLoopback } from '../../jest/loopbackOnly';
import { AFTERNOON } from '../../jest/shiftedDate';
import { setClocks } from './actions';

allowLoopbackOnly();

/** Each test has its own stand-in, which also serves the app. With `startAt: null` it sets the clocks itself. */
export const test = base.extend<{ startAt: string | null; standIn: StandIn }>({
  startAt: [AFTERNOON, { option: true }],

  standIn: async ({}, provide) => {
    const standIn = await startStandIn({ site: previewDir });
    await provide(standIn);
    await standIn.close();
  },

  baseURL: ({ standIn }, provide) => provide(standIn.url),

  page: async ({ page, standIn, startAt }, provide) => {
    if (startAt) await setClocks(page, standIn, startAt);
    await provide(page);
  },

  context: async ({ context }, provide) => {
    const faults: string[] = [];
    context.on('weberror', (thrown) => faults.push(thrown.error().stack || String(thrown.error())));
    // The browser's launch flags stop such a request. This makes it fail the test.
    context.on('request', (request) => {
      const { hostname } = new URL(request.url());
      if (hostname && !isLoopback(hostname)) faults.push(`A request beyond loopback: ${request.url()}`);
    });
    await provide(context);
    expect(faults, 'The page threw nothing and stayed on loopback').toEqual([]);
  },
});

export { expect };
