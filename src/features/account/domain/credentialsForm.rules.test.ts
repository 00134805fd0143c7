import { generateKeyPairSync } from 'node:crypto';

import { checkDraft, EMPTY_DRAFT, enterId, enterKey, likelyCause } from './credentialsForm.rules';

const ids = {
  clientId: 'SEARCHADS.1b7e0c52-4f0a-4d19-9c33-5a2e8d6f7a01',
  teamId: 'SEARCHADS.2c8f1d63-5a1b-4e2a-8d44-6b3f9e7a8b12',
  keyId: '3d9a2e74-6b2c-4f3b-9e55-7c4a0f8b9c23',
};
const block = `clientId ${ids.clientId}\nteamId ${ids.teamId}\nkeyId ${ids.keyId}`;
const newPem = () =>
  generateKeyPairSync('ec', { namedCurve: 'prime256v1' }).privateKey.export({ type: 'sec1', format: 'pem' });
const pem = newPem();
const filled = enterKey({ ...EMPTY_DRAFT, ...ids }, pem);

test.each(['clientId', 'teamId', 'keyId'])("Apple's block fills every id from the %s box", (field) => {
  expect(enterId(EMPTY_DRAFT, field, block)).toEqual({ ...EMPTY_DRAFT, ...ids });
});

test('one labelled line goes to its own box', () => {
  expect(enterId(EMPTY_DRAFT, 'clientId', `keyId ${ids.keyId}`)).toEqual({
    ...EMPTY_DRAFT,
    keyId: ids.keyId,
  });
});

test('the key box takes the ids alone, or a note that holds everything', () => {
  expect(enterKey(EMPTY_DRAFT, block)).toEqual({ ...EMPTY_DRAFT, ...ids });
  expect(enterKey(EMPTY_DRAFT, `${block}\n\n${pem}`)).toEqual(filled);
});

test('a key leaves the box once it is read, and only a paste replaces it', () => {
  expect(filled.keyText).toBe('');
  expect(enterKey(filled, 'x')).toBe(filled);
  expect(enterKey(filled, newPem()).key.value.fingerprint).not.toBe(filled.key.value.fingerprint);
});

test('an unusable paste stays in the box, and the earlier key is not sent in its place', () => {
  const draft = enterKey(filled, 'not a key');
  expect(draft.keyText).toBe('not a key');
  expect(checkDraft(draft)).toEqual({ problems: { key: expect.stringContaining('not a private key') } });
});

test('a key can be typed one character at a time', () => {
  const typed = [...pem].reduce(
    (draft, character) => enterKey(draft, draft.keyText + character),
    EMPTY_DRAFT,
  );
  expect(typed.key).toEqual(filled.key);
});

test.each([
  ['spaces and a line end', ` ${ids.keyId}\u00A0\r\n`],
  ['quotes', `\u201C${ids.keyId}\u201D`],
  ['an invisible mark', `\u200B${ids.keyId}`],
  ['long dashes', ids.keyId.replaceAll('-', '\u2013')],
])('an id with %s reads as the clean one', (_case, keyId) => {
  expect(checkDraft({ ...filled, keyId }).credentials).toMatchObject(ids);
});

test.each([
  ['a private key', pem, /at most 100 characters/],
  ['two ids', `${ids.teamId} ${ids.keyId}`, /holds 2 IDs/],
  ['a sentence', 'my client id', /only letters, digits/],
])('%s in an id box is never sent', (_case, clientId, reason) => {
  expect(checkDraft({ ...filled, clientId })).toEqual({
    problems: { clientId: expect.stringMatching(reason) },
  });
});

test('an id in the other letter case reads as Apple gives it', () => {
  const typed = { ...filled, clientId: ids.clientId.toLowerCase(), keyId: ids.keyId.toUpperCase() };
  expect(checkDraft(typed).credentials).toMatchObject(ids);
});

test.each(['\r\n', ' ', ''])("three bare ids joined by %j fill the boxes, in Apple's order only", (gap) => {
  const values = Object.values(ids);
  expect(enterId(EMPTY_DRAFT, 'clientId', values.join(gap))).toEqual({ ...EMPTY_DRAFT, ...ids });
  const reversed = enterId(filled, 'clientId', values.reverse().join(gap));
  expect(checkDraft(reversed).problems.clientId).toMatch(/holds 3 IDs/);
});

test.each([
  [{ teamId: ids.keyId, keyId: ids.teamId }, expect.stringMatching(/Team ID and the Key ID look swapped/)],
  [{ teamId: ids.keyId, keyId: '7Q4WZ8K2LM' }, expect.stringMatching(/App Store Connect/)],
  [{}, undefined],
])('ids with %j are sent as they are, and their shapes can explain a refusal', (typed, cause) => {
  const { credentials } = checkDraft({ ...filled, ...typed });
  expect(credentials).toMatchObject({ ...ids, ...typed });
  expect(likelyCause(credentials)).toEqual(cause);
});
