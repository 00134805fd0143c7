import { render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { selectForeground } from '@/features/account/application/account.selectors';

import { labelled } from './gestures';
import { launchApp } from './launchApp';

test('the app knows that it is in front after Android has rebuilt its activity', async () => {
  const { store, quit } = launchApp({ answer: () => new Promise(() => {}) });
  await labelled('Client ID');
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  screen.unmount();

  // The change is announced before the new activity has drawn anything that listens.
  AppState.currentState = 'active';
  const { App } = require('../../App');
  render(<App />);
  await labelled('Client ID');
  await quit();
  expect(selectForeground(store.getState())).toBe(true);
});
