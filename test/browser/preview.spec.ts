import { spawn } from 'node:child_process';
import { projectDir } from '../../dev/scripts/paths';
import { button, row } from './support/controls';
import { expect, test } from './support/test';

let server;

/** Runs the last step of `npm start`. Call the result to read what it has printed. */
function serve(port) {
  server = spawn(process.execPath, ['--import', 'tsx', 'dev/scripts/servePreview.ts'], {
    cwd: projectDir,
    env: { ...process.env, PORT: port },
  });
  let printed = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (text) => (printed += text));
  return () => printed;
}

test.use({ startAt: null });
test.afterEach(() => server.kill());

test('the preview prints its address, where the sample login is one tap', async ({ page }) => {
  const address = /http:\/\/127\.0\.0\.1:\d+/;
  const printed = serve('0');
  await expect.poll(printed, { timeout: 60_000 }).toMatch(address);

  await page.goto(address.exec(printed())[0]);
  await button(page, 'Use the sample login').click();
  await expect(row(page, 'Fernleaf Apps')).toBeVisible();
});

test('the preview says so when PORT is taken', async ({ standIn }) => {
  const { port } = new URL(standIn.url);
  await expect.poll(serve(port), { timeout: 60_000 }).toContain(`Could not serve on port ${port}`);
});
