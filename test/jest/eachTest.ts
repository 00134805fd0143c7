import { storage } from './fakes/asyncStorage';
import { keychain } from './fakes/secureStore';

// Each test starts on a new phone.
beforeEach(() => {
  keychain.reset();
  storage.reset();
});
