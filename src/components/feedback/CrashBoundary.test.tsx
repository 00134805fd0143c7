import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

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
