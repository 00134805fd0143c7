import { inspect } from 'node:util';

import { failing, startRig, TOKEN_PATH } from '../../../test/support/adsRig';
import { ApiError } from './failure';

const reply = (body, status = 200) => ({ type: 'reply', body, status });

async function pauseWith(fault) {
  const { standIn, pause, writes } = await startRig();
  standIn.inject({ match: { method: 'PUT' }, fault });
  const failure = await failing(pause());
  expect(writes()).toHaveLength(1);
  return failure;
}

test.each([
  ['details', 400],
  ['details', 403],
  ['details', 200],
  ['errors', 404],
  ['legacy', 404],
  ['legacy', 200],
  ['bare', 400],
])("the %s shape under a %i is a refusal in Apple's words", async (shape, status) => {
  const said = { status, code: 'DUPLICATE_NAME', message: 'That name is taken.' };
  expect(await pauseWith({ type: 'error', shape, ...said })).toEqual({
    kind: 'refused',
    unanswered: false,
    ...said,
  });
});

test.each([
  [
    { error: { code: 'OUTER', message: 'Summary.', details: [{ code: 'INNER', message: null }] } },
    'Summary.',
  ],
  [{ error: { code: 'OUTER', message: ' ', details: [] } }, 'OUTER'],
  [{ error: { message: 'Summary.', details: 'none' } }, 'Summary.'],
  [{ error: 'invalid_scope', error_description: 'No such scope.' }, 'No such scope.'],
  [{ error: {} }, 'Apple refused the request (HTTP 400).'],
  [null, 'Apple refused the request (HTTP 400).'],
  ['<html>Bad Request</html>', 'Apple refused the request (HTTP 400).'],
])('%j reads as "%s"', async (body, message) => {
  expect(await pauseWith(reply(body, 400))).toMatchObject({ message, unanswered: false });
});

test.each([
  ['a 500', { type: 'error', status: 500, applied: true }, 'platform-fault'],
  ['an HTML 503', { type: 'html' }, 'platform-fault'],
  ['an HTML 200', { type: 'html', status: 200 }, 'platform-fault'],
  ['a 200 with no object', reply({ error: null }), 'platform-fault'],
  ['a 200 with half an object', reply({ result: { id: 1 } }), 'platform-fault'],
  ['a cut reply', { type: 'lost', applied: true }, 'offline'],
  ['a dropped connection', { type: 'unreachable' }, 'offline'],
])('%s leaves a write unanswered, and it is not sent again', async (_name, fault, kind) => {
  expect(await pauseWith(fault)).toMatchObject({
    kind,
    unanswered: true,
    message: expect.not.stringContaining('<'),
  });
});

test('no error holds a secret, even when the server quotes one', async () => {
  const { ads, login, standIn, pause } = await startRig();
  const quoting = (secret) => ({
    toJSON: () => ({ error: { code: secret(), message: `Bad: ${secret()}` } }),
  });
  const routes = [
    [{ method: 'PUT' }, pause, () => standIn.tokens[0]],
    [{ path: TOKEN_PATH }, () => ads.connect(login), () => standIn.requests.at(-1).body.client_secret],
  ];

  const errors = [];
  for (const [match, call, secret] of routes) {
    for (const fault of [
      reply(quoting(secret), 400),
      reply(quoting(secret), 500),
      reply({ result: quoting(secret) }),
      { type: 'error', status: 429, retryAfter: 0 },
      { type: 'lost', applied: false },
      { type: 'unreachable' },
    ]) {
      standIn.inject({ match, fault, times: 4 });
      errors.push(await call().catch((error) => error));
      standIn.clearFaults();
      await ads.probe();
    }
  }

  expect(errors.filter((error) => !(error instanceof ApiError) || 'cause' in error)).toEqual([]);
  const everything = inspect(errors, { depth: null, showHidden: true });
  expect(everything).toContain('Bad: …');
  for (const secret of [...standIn.tokens, 'eyJ', 'Bearer', 'PRIVATE KEY'])
    expect(everything).not.toContain(secret);
});
