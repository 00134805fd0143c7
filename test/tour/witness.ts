import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import nativeStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

import { onAction } from '@/bootstrap/store.listeners';

import { onEachSight } from './gestures';

function noteView({ type, props, children }, seen) {
  for (const text of children.filter((child) => typeof child === 'string')) {
    seen.texts.add(text);
    if (type !== 'Text') seen.misfits.add(`"${text}" is outside <Text>`);
  }
  for (const name of Object.keys(StyleSheet.flatten(props.style) ?? {})) {
    if (!(name in nativeStyles)) seen.misfits.add(`<${type}> has the style ${name}`);
  }
}

function noteComponent({ type, props: { route, navigation } }, seen) {
  seen.components.add(type.name);
  if (!route || !navigation) return;
  seen.routes.add(route.name);
  seen.navigationStates.add(navigation.getState());
}

/** Lets every call through, and keeps what it rejects with. */
function noteRejections(service, errors) {
  for (const [name, call] of Object.entries(service)) {
    if (typeof call !== 'function') {
      noteRejections(call, errors);
      continue;
    }
    service[name] = (...args) => {
      const result = call(...args);
      result?.catch?.((error) => errors.push(error));
      return result;
    };
  }
}

/** Keeps everything that a launched app shows, holds and stores from now on, however briefly. */
export function witness({ store, services }) {
  const seen = {
    routes: new Set(),
    components: new Set(),
    texts: new Set(),
    /** What a browser draws and a phone cannot. */
    misfits: new Set(),
    navigationStates: new Set(),
    states: [],
    actions: [],
    errors: [],
    stored: ['setItem', 'multiSet'].map((write) => jest.spyOn(AsyncStorage, write).mock.calls),
  };
  noteRejections(services.ads, seen.errors);
  store.dispatch(
    onAction(Boolean, (action) => {
      seen.actions.push(action);
      seen.states.push(store.getState());
    }),
  );
  onEachSight(() => {
    for (const node of screen.UNSAFE_root.findAll(Boolean)) {
      if (typeof node.type === 'string') noteView(node, seen);
      else noteComponent(node, seen);
    }
  });
  return seen;
}
