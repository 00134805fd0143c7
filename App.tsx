import type { ReactElement } from 'react';

import { AppRoot } from '@/bootstrap/AppRoot';
import { services } from '@/bootstrap/services';
import { createAppStore, launch } from '@/bootstrap/store';

const store = createAppStore(services);
const launching = store.dispatch(launch());

export function App(): ReactElement {
  return <AppRoot store={store} launching={launching} />;
}
