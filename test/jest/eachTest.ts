import { storage } from './fakes/asyncStorage';
import { device } from './fakes/localization';
import { keychain } from './fakes/secureStore';

// Each test starts on a new phone.
beforeEach(() => {
  keychain.reset();
  storage.reset();
  device.reset();
});
