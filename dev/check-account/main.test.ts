import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ACCOUNTS, startStandIn } from '../stand-in/standIn';

let standIn;
let folder;
beforeEach(async () => {
  standIn = await startStandIn();
  // Figures grow on the hour, and must not do so between two reports. The script signs by the real time.
  const now = Date.now() + 600_000;
  standIn.setClock(() => now);
  folder = mkdtempSync(path.join(tmpdir(), 'check-account-'));
});
afterEach(() => {
  rmSync(folder, { recursive: true });
  return standIn.close();
});

const asPasted = ({ clientId, teamId, keyId, privateKeyPem }) =>
  `clientId ${clientId}\nteamId ${teamId}\nkeyId ${keyId}\n${privateKeyPem}`;
const loginTo = (...accountIds) => standIn.addLogin({ accountIds });

function checkFile(file, origin = standIn.url) {
  const command = ['--import', 'tsx', path.join(__dirname, 'main.ts'), file, '--origin', origin];
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env: { ...process.env, INIT_CWD: folder } }, (error, out, err) =>
      resolve({ status: error?.code ?? 0, output: out + err }),
    );
  });
}

function check(text, origin?) {
  writeFileSync(path.join(folder, 'credentials.txt'), text);
  return checkFile('credentials.txt', origin);
}

test('every read passes, nothing is written, and the output gives nothing away', async () => {
  const login = loginTo(ACCOUNTS.typical, ACCOUNTS.yen, ACCOUNTS.empty, ACCOUNTS.basic);
  const { status, output } = await check(asPasted(login));

  expect(output).toContain('passed   search terms add up to their campaign');
  expect(output).toContain('skipped  the rest: not an App Store Advanced account');
  expect(output).toMatch(/\d\d passed, 0 failed/);
  expect(output).not.toContain('No figures were checked');
  expect(status).toBe(0);
  expect(standIn.requests.filter((request) => request.isWrite)).toEqual([]);

  const findings = output.replace(/^Ad account \d of 4$|^\d+ passed, .*$/gm, '');
  expect(findings).not.toMatch(/\d|Fernleaf|Pennywell|Kotori|budget planner|SEARCHADS/);
});

test("a failed call shows its status and code, and not Apple's sentence", async () => {
  const fault = { type: 'error', status: 400, code: 'INVALID_INPUT', message: 'Pennywell spent 12.50' };
  standIn.inject({ match: { path: '/reports/apps/searchterms/query' }, times: Infinity, fault });
  const { status, output } = await check(JSON.stringify(loginTo(ACCOUNTS.typical)));

  expect(output).toContain('FAILED   report search terms: refused, HTTP 400, INVALID_INPUT');
  expect(output).toContain('passed   list product pages');
  expect(output).not.toMatch(/Pennywell|12\.50/);
  expect(status).toBe(1);
});

test('it makes the reads of the charts and of an ad group’s screen too', async () => {
  const where = ({ path, body }) =>
    body?.timeRange?.granularity ||
    (path.endsWith('/v1/keywords/query') && body.filters[0].field === 'adGroupId');
  standIn.inject({ match: { where }, times: Infinity, fault: { type: 'error', status: 400 } });
  const { output } = await check(asPasted(loginTo(ACCOUNTS.euro)));

  expect(output.match(/(?<=FAILED +)\S[^:]+/g)).toEqual([
    'report campaigns by hour',
    'report campaigns by day',
    'report ad groups by hour',
    'report ad groups by day',
    "list an ad group's keywords",
    'report a few keywords by hour',
    'report a few keywords by day',
    'report a few search terms by day',
  ]);
});

test('it says so when there were no figures to check', async () => {
  const { output } = await check(asPasted(loginTo(ACCOUNTS.empty)));

  expect(output).toMatch(/0 failed, 2 skipped .*\nNo figures were checked/);
});

test('levels that do not add up fail', async () => {
  const fault = { type: 'reply', body: { result: {} } };
  standIn.inject({ match: { path: '/reports/apps/adgroups/query' }, times: Infinity, fault });
  const { status, output } = await check(asPasted(loginTo(ACCOUNTS.euro)));

  expect(output).toContain('FAILED   ad groups add up to their campaign: spend too low');
  expect(status).toBe(1);
});

test('an unusable file or origin is refused before any request', async () => {
  const login = standIn.sampleLogin;
  const refusal = (words) => ({ status: 2, output: expect.stringContaining(words) });

  expect(await check(login.privateKeyPem)).toEqual(refusal('needs one clientId'));
  expect(await check(asPasted({ ...login, privateKeyPem: '' }))).toEqual(refusal('not a private key'));
  expect(await check(asPasted(login), standIn.url.replace('127.0.0.1', 'localhost'))).toEqual(
    refusal('HTTPS'),
  );
  expect(standIn.requests).toEqual([]);
});

test.each([
  ['missing', () => checkFile('nowhere.txt'), /^Cannot read .*nowhere\.txt: there is no such file\.\n$/],
  ['a folder', () => checkFile('.'), /^Cannot read .*: it is a folder\.\n$/],
  ['empty', () => check('\r\n'), /^The file is empty\./],
  ['in UTF-16', () => check(Buffer.from(asPasted(standIn.sampleLogin), 'utf16le')), /as UTF-8/],
])('a file that is %s is refused with the cause', async (_case, run, cause) => {
  expect(await run()).toEqual({ status: 2, output: expect.stringMatching(cause) });
});

test('a file saved on Windows, with a byte order mark and CRLF, is read', async () => {
  const text = `\uFEFF${asPasted(loginTo(ACCOUNTS.empty)).replace(/\n/g, '\r\n')}`;

  expect((await check(text)).status).toBe(0);
});

test('credentials that reach nothing to check do not pass', async () => {
  const { status, output } = await check(asPasted(loginTo(ACCOUNTS.basic)));

  expect(output).toContain('the credentials reach no App Store Advanced account');
  expect(status).toBe(1);
});

test('a reply of an unexpected shape is placed by its field, without its value', async () => {
  const fault = { type: 'reply', body: { result: { rows: 'Pennywell' } } };
  standIn.inject({ match: { path: '/reports/apps/campaigns/query' }, fault });
  const { output } = await check(asPasted(loginTo(ACCOUNTS.typical)));

  expect(output).toContain('HTTP 200, unexpected result.rows');
  expect(output).not.toContain('Pennywell');
});
