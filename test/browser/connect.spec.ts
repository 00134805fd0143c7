import { generateKeyPairSync } from 'node:crypto';
import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { connect, openOrg, phoneTime, press } from './support/actions';
import { button, field, heading, orgChip, row, toast } from './support/controls';
import { keychainItems, storedItems } from './support/storage';
import { expect, test } from './support/test';

const orgPicker = (page) => heading(page, 'Choose an organization');

async function putPhoneAhead(page, standIn, milliseconds) {
  standIn.setClock((await phoneTime(page)) - milliseconds);
}

function newKey(namedCurve = 'prime256v1') {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve });
  return {
    sec1: privateKey.export({ type: 'sec1', format: 'pem' }),
    pkcs8: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    encrypted: privateKey.export({ type: 'pkcs8', format: 'pem', cipher: 'aes-256-cbc', passphrase: 'word' }),
    publicKeyPem: publicKey.export({ type: 'spki', format: 'pem' }),
  };
}

test('Acceptance check 1: Failed connection', async ({ page, standIn }) => {
  await page.goto('/');
  await connect(page, standIn.sampleLogin);
  await expect(row(page, 'Fernleaf Apps')).toContainText(`ID ${ACCOUNTS.typical} · USD`);
  await expect(row(page, 'Kotori Works')).toContainText(`ID ${ACCOUNTS.yen} · JPY`);
  expect(await keychainItems(page)).not.toEqual([]);

  // A new install. The app is closed first, or it could store something more.
  await page.goto('/dev/sample-login');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await connect(page, { ...standIn.sampleLogin, privateKeyPem: newKey().sec1 });
  await expect(page.getByRole('alert')).toContainText('invalid_client');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Connect')).toBeInViewport();
  await expect(field(page, 'Client ID')).toHaveValue(standIn.sampleLogin.clientId);
  expect(Object.keys(await storedItems(page))).toEqual(['device/install/']);
});

const CURVE_BLOCK = '-----BEGIN EC PARAMETERS-----\nBggqhkjOPQMBBw==\n-----END EC PARAMETERS-----\n';

for (const [form, paste] of Object.entries({
  'as openssl writes it with -noout': (key) => key.sec1,
  'as openssl writes it without -noout': (key) => CURVE_BLOCK + key.sec1,
  'with CRLF': (key) => key.sec1.replaceAll('\n', '\r\n'),
  'with its newlines lost': (key) => key.sec1.replaceAll('\n', ''),
  'as PKCS#8': (key) => key.pkcs8,
})) {
  test(`a key connects ${form}`, async ({ page, standIn }) => {
    const key = newKey();
    const login = standIn.addLogin({ publicKeyPem: key.publicKeyPem });
    await page.goto('/');
    await connect(page, { ...login, teamId: ` ${login.teamId} `, privateKeyPem: paste(key) });
    await expect(row(page, 'Fernleaf Apps')).toBeVisible();
  });
}

test('missing ids and unusable keys are explained before any request', async ({ page, standIn }) => {
  await page.goto('/');
  await button(page, 'Connect').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the Client ID.',
    'Enter the Team ID.',
    'Enter the Key ID.',
    'Paste the private key.',
  ]);
  await expect(field(page, 'Client ID')).toBeFocused();

  for (const [privateKeyPem, reason] of [
    [newKey().publicKeyPem, /public half.*Apple does not/],
    [newKey().encrypted, /encrypted|password/],
    [newKey('secp256k1').sec1, /curve/],
    [newKey().sec1.slice(0, 120), /cut off/],
  ]) {
    await connect(page, { ...standIn.sampleLogin, privateKeyPem });
    await expect(page.getByRole('alert')).toHaveText([reason]);
  }
  expect(standIn.requests).toEqual([]);
  expect(await keychainItems(page)).toEqual([]);
});

test("two pastes connect: Apple's block of ids, and a key that then leaves the screen", async ({
  context,
  page,
  standIn,
}) => {
  const { clientId, teamId, keyId, privateKeyPem } = standIn.sampleLogin;
  const copy = (text) => page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');

  await copy(`clientId ${clientId}\r\nteamId ${teamId}\r\nkeyId ${keyId}\r\n`);
  await field(page, 'Client ID').press('ControlOrMeta+V');
  await expect(field(page, 'Client ID')).toHaveValue(clientId);
  await expect(field(page, 'Team ID')).toHaveValue(teamId);
  await expect(field(page, 'Key ID')).toHaveValue(keyId);

  await copy(privateKeyPem.replaceAll('\n', '\r\n'));
  await button(page, 'Paste').click();
  await expect(page.getByText('Key added')).toBeVisible();
  await expect(field(page, 'Private key')).toHaveValue('');
  await button(page, 'Connect').click();
  await expect(orgPicker(page)).toBeVisible();
});

test('the set-up steps have commands to copy, and leave the form as it was', async ({ context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await field(page, 'Team ID').fill('SEARCHADS.half');
  await button(page, 'Where do I get these?').click();
  await button(page, 'Copy the private key command').click();
  await expect(toast(page, /Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'openssl ecparam -genkey -name prime256v1 -noout -out private-key.pem',
  );
  await button(page, 'Back').click();
  await expect(field(page, 'Team ID')).toHaveValue('SEARCHADS.half');
});

test('a clock 5 minutes fast is refused and named, and one 30 seconds fast connects', async ({
  page,
  standIn,
}) => {
  await page.goto('/');
  await putPhoneAhead(page, standIn, 300_000);
  await connect(page, standIn.sampleLogin);
  await expect(page.getByRole('alert')).toContainText(/invalid_client.*clock/s);

  await putPhoneAhead(page, standIn, 30_000);
  await button(page, 'Connect').click();
  await expect(orgPicker(page)).toBeVisible();
});

test('the sample login connects in one tap, and a reload waits for no reply', async ({ page, standIn }) => {
  await page.goto('/');
  await button(page, /sample/i).click();
  await expect(orgPicker(page)).toBeVisible();
  await expect(button(page, 'Back')).toBeHidden();
  await row(page, 'Fernleaf Europe').click();
  await expect(orgChip(page, 'Fernleaf Europe')).toBeVisible();

  standIn.inject({ match: {}, times: Infinity, fault: { type: 'hold-reply' } });
  await page.reload();
  await expect(orgChip(page, 'Fernleaf Europe')).toBeVisible();
});

test('a Basic account is disabled with its reason, and one that did not load can be retried', async ({
  page,
  standIn,
}) => {
  const login = standIn.addLogin({ accountIds: [ACCOUNTS.basic, ACCOUNTS.euro, ACCOUNTS.typical] });
  standIn.inject({ match: { path: `/ad-accounts/${ACCOUNTS.euro}` }, fault: { type: 'error', status: 503 } });
  await page.goto('/');
  await connect(page, login);

  await expect(row(page, 'Weekend Project')).toBeDisabled();
  await expect(row(page, 'Weekend Project')).toContainText('Apple Ads Basic');
  await expect(row(page, 'Fernleaf Apps')).toBeEnabled();
  await expect(row(page, 'Fernleaf Europe')).toContainText('Tap to try again');
  await row(page, 'Fernleaf Europe').click();
  await expect(row(page, 'Fernleaf Europe')).toContainText('· EUR');
  await row(page, 'Fernleaf Europe').click();
  await expect(orgChip(page, 'Fernleaf Europe')).toBeVisible();
});

test('credentials that reach no organization are no dead end', async ({ page, standIn }) => {
  await page.goto('/');
  await connect(page, standIn.addLogin({ accountIds: [] }));
  await expect(heading(page, 'No organizations')).toBeVisible();
  await button(page, 'Use other credentials').click();
  await press(page, 'Delete');
  await connect(page, standIn.sampleLogin);
  await expect(row(page, 'Fernleaf Apps')).toBeVisible();
});

test('stored credentials that Apple refuses are kept, and Try again goes back to work', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn, 'Blank Slate');
  await Promise.all([page.waitForResponse('**/v1/acls'), orgChip(page, 'Blank Slate').click()]);
  await expect(button(page, 'Refresh')).toBeEnabled();
  await putPhoneAhead(page, standIn, 300_000);
  standIn.inject({ match: { path: '/acls' }, fault: { type: 'error', status: 401 } });
  await button(page, 'Refresh').click();

  await expect(page.getByRole('alert')).toContainText(/invalid_client.*clock/s);
  await expect(button(page, 'Connect')).toBeVisible();
  expect(await keychainItems(page)).not.toEqual([]);

  await putPhoneAhead(page, standIn, 0);
  await button(page, 'Try again').click();
  await expect(orgChip(page, 'Blank Slate')).toBeVisible();
});
