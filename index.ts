import { registerRootComponent } from 'expo';

// After Expo's own globals, and before any module that signs.
import '@/core/auth/installCrypto';

import { App } from './App';

registerRootComponent(App);
