import { parsePastedIds } from './pastedIds';

const clientId = 'SEARCHADS.5b1e7c90-44af-4d02-9e63-0c8d2f71a3be';
const teamId = 'SEARCHADS.c07a9d15-6e28-4b7f-8a41-d95e03b6f2c8';
const keyId = 'e3f8206b-91cd-47a5-b0d4-7a62c1e9f50d';
const ids = { clientId, teamId, keyId };
const page = `clientId ${clientId}\nteamId ${teamId}\nkeyId ${keyId}\n`;

test.each(
  Object.entries({
    "Apple's page": page,
    'CRLF, inside other text': `Client Credentials\r\n${page.replace(/\n/g, '\r\n')}Public Key`,
    'lost newlines': page.replace(/\n/g, ''),
    'no white space, in another order': `keyId${keyId}clientId${clientId}teamId${teamId}`,
    'values on their own lines': page.replace(/ /g, '\n\n'),
    'upper case': page.toUpperCase(),
    'lower case': page.toLowerCase(),
    'long dashes and invisible characters': `\uFEFF${page.replace(/-/g, '\u2013\u200B')}`,
    'a note': `Client ID: ${clientId}; Team ID - ${teamId}, Key-ID\t${keyId}.`,
    'an env file': `ASA_CLIENT_ID="${clientId}"\nASA_TEAM_ID='${teamId}'\nASA_KEY_ID=${keyId}`,
    JSON: JSON.stringify(ids),
    'an escaped string': JSON.stringify(page.replace(/ /g, '\t')),
    'a double paste': page + page,
  }),
)('reads %s', (_form, text) => {
  expect(parsePastedIds(text)).toEqual(ids);
});

test('an id with no label is not guessed at', () => {
  expect(parsePastedIds(`${clientId}\n${teamId}\n${keyId}`)).toEqual({});
});

test("a label with no value does not take the next one's", () => {
  expect(parsePastedIds(`clientId\nteamId ${teamId}`)).toEqual({ teamId });
});

test('an id that is cut off, or given two values, is left out', () => {
  expect(parsePastedIds(page.trim().slice(0, -1))).toEqual({ clientId, teamId });
  expect(parsePastedIds(`${page}clientId ${teamId}\n${page}`)).toEqual({ teamId, keyId });
});
