import { render, screen } from '@testing-library/react-native';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { Provider } from 'react-redux';

import { network } from '../jest/fakes/networking';

// With a cold cache, the launch also compiles the app and much of React Native.
jest.setTimeout(900_000);

// The build that Metro gives a phone. It cannot use Node's sockets.
jest.mock('axios', () => require('axios/dist/browser/axios.cjs'));

jest.mock('../../modules/store-billing/storeBillingModule', () => {
  let state = null;
  const storage = { getItem: () => state, setItem: (_key, value) => (state = value) };
  return { storeBillingModule: require('../../dev/app/billingFake').createBillingFake(storage) };
});

/** Not a spy, which the testing library would take for fake timers. */
function noteTimers() {
  const timers = [];
  const { setTimeout: start } = globalThis;
  globalThis.setTimeout = (...args) => {
    timers.push(start(...args));
    return timers.at(-1);
  };
  return timers;
}

/**
 * Starts the release app from its entry file, with only native modules faked. The app is a singleton, so a
 * test file can do this once. `answer` stands for the network. Without an `origin` the app is configured as a
 * store build is.
 */
export function launchApp({ answer, origin }) {
  network.answer = answer;
  const otherTransports = { fetch: jest.fn(() => new Promise(() => {})), WebSocket: jest.fn() };
  Object.assign(globalThis, { XMLHttpRequest, AbortController, AbortSignal, ...otherTransports });
  // Replies and timers reach React when they please, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const printed = [];
  for (const level of ['debug', 'log', 'info', 'warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => printed.push(words));
  }
  const timers = noteTimers();

  process.env.APP_VARIANT = origin ? 'development' : 'production';
  if (origin) process.env.APP_PLATFORM_ORIGIN = origin;
  require('../../index');
  const { App } = require('../../App');
  render(<App />);

  return {
    printed,
    otherTransports,
    services: require('@/bootstrap/services').services,
    store: screen.UNSAFE_getByType(Provider).props.store,
    async quit() {
      screen.unmount();
      // Unmounting sets off a few more timers, a moment later.
      await new Promise(setImmediate);
      for (const timer of timers) clearTimeout(timer);
    },
  };
}
