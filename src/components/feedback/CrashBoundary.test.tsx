import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { SheetProvider } from '@/components/layout/SheetProvider';

import { CrashBoundary } from './CrashBoundary';

test('a screen that throws offers a way back, and can be tried again', async () => {
  const reactReport = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const back = jest.fn();
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Text>Working</Text>;
  }
  render(
    <CrashBoundary onBack={back}>
      <Fragile />
    </CrashBoundary>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(back).toHaveBeenCalledTimes(1);
  broken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Working')).toBeVisible();
  reactReport.mockRestore();
});

test('a sheet that throws can be closed, and leaves its screen standing', async () => {
  const reactReport = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const close = jest.fn();
  function Broken() {
    throw new Error('broken');
  }
  render(
    <SheetProvider>
      <Text>Campaigns</Text>
      <Sheet label="Bid" onClose={close}>
        <Broken />
      </Sheet>
    </SheetProvider>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(close).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Campaigns')).toBeOnTheScreen();
  reactReport.mockRestore();
});
