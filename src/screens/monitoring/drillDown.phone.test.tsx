import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/bootstrap/AppRoot';

import { ACCOUNTS } from '../../../dev/stand-in/standIn';
import { startApp } from '../../../test/support/appHarness';

// On Android it looks for its native half as it loads.
jest.mock('@react-native-community/datetimepicker', () => ({}));

// With a cold cache, React Native's parts are compiled as they are first drawn.
jest.setTimeout(240_000);
const find = (label) => screen.findByLabelText(label, {}, { timeout: 90_000 });
const open = async (label) => fireEvent.press(await find(label));

test("all four levels draw on the phone's own components", async () => {
  const app = await startApp({ orgId: ACCOUNTS.euro });
  render(<AppRoot store={app.store} launching={Promise.resolve()} />);
  expect(await find(/^Total spend, \S+ EUR$/)).toBeOnTheScreen();

  await open(/^Pennywell DE Generic,/);
  await open(/^Haushaltsbuch Kern,/);
  await open('Chart of haushaltsbuch');
  await open(/^haushaltsbuch, Keyword/);

  expect(
    await screen.findByText(/^Keyword.*Haushaltsbuch Kern$/s, {}, { timeout: 90_000 }),
  ).toBeOnTheScreen();
  expect(await find(/^Daily spend chart, 7 days.*EUR/)).toBeOnTheScreen();
  cleanup();
});
