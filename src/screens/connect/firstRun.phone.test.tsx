import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { startApp } from '../../../test/support/appHarness';
import { AppRoot } from '@/bootstrap/AppRoot';

// On Android it looks for its native half as it loads.
jest.mock('@react-native-community/datetimepicker', () => ({}));

// With a cold cache, React Native's parts are compiled as they are first drawn.
jest.setTimeout(240_000);
const patience = { timeout: 90_000 };
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, patience));

test("a first run works on the phone's own components: connect, pick, buy and delete", async () => {
  const app = await startApp({ signedIn: false });
  const { clientId, teamId, keyId, privateKeyPem } = app.standIn.sampleLogin;
  render(<AppRoot store={app.store} launching={Promise.resolve()} />);

  const firstBox = await screen.findByLabelText('Client ID', {}, patience);
  fireEvent.changeText(firstBox, `clientId ${clientId} teamId ${teamId} keyId ${keyId}`);
  fireEvent.changeText(screen.getByLabelText('Private key'), privateKeyPem);
  await press('Connect');
  await press(/^Blank Slate/);

  await press(/^Settings/, 'tab');
  await press('Get Premium');
  await press('Unlock for $19.99');
  expect(await screen.findByText('Everything is unlocked.', {}, patience)).toBeOnTheScreen();

  await press(/^Delete credentials/);
  await press('Delete');
  expect(await screen.findByLabelText('Client ID', {}, patience)).toHaveDisplayValue('');
  cleanup();
});
