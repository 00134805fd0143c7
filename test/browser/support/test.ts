import { test as base, expect } from '@playwright/test';
import { previewDir } from '../../../dev/scripts/paths';
import { startStandIn, type StandIn } from '../../../dev/stand-in/standIn';
import { allowLoopbackOnly, isLoopback } from '../../jest/loopbackOnly';

allowLoopbackOnly();

/** Each test has its own stand-in, which also serves the app. */
export const test = base.extend<{ seed: number | undefined; standIn: StandIn }>({
  seed: [undefined, { option: true }],

  standIn: async ({ seed }, provide) => {
    const standIn = await startStandIn({ port: 0, seed, site: previewDir });
    await provide(standIn);
    await standIn.close();
  },

  baseURL: ({ standIn }, provide) => provide(standIn.url),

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
