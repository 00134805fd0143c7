// Every mock is a factory, so a test pays only for the modules that it imports.
import 'react-native-gesture-handler/jestSetup';
import { nativeModules } from './fakes/nativeModules';
import { allowLoopbackOnly } from './loopbackOnly';
import { removeWhatPhonesLack } from './phoneRuntime';

allowLoopbackOnly();
removeWhatPhonesLack();

jest.mock('expo-secure-store', () => require('./fakes/secureStore'));
jest.mock('expo-crypto', () => require('./fakes/crypto'));
jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/asyncStorage'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./fakes/networking'));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('../../app.config').default;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

for (const [name, value] of Object.entries(nativeModules)) {
  Object.defineProperty(require('react-native').NativeModules, name, { value });
}

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With no sizes FlashList mounts every row. Its own jestSetup names an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});
