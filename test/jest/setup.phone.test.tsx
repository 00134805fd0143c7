import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { getRandomValues, randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SwipeRow } from '@/components/reports/SwipeRow';
import { DATABASE_BYTES, ROW_BYTES } from './fakes/asyncStorage';
import { keychain } from './fakes/secureStore';

test('built-ins that phones lack are gone', () => {
  const found = [globalThis.crypto, [].toSorted, Intl.PluralRules, new Intl.NumberFormat().formatToParts];
  expect(found.filter(Boolean)).toEqual([]);
});

test('the keychain keeps an item, with the options that it was first written with', async () => {
  const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  await SecureStore.setItemAsync('token', 'one', options);
  await SecureStore.setItemAsync('token', 'two');
  expect(await SecureStore.getItemAsync('token')).toBe('two');
  expect(keychain.items.get('token').options).toEqual(options);
});

test('storage cannot read back a row over 2 MB, counted in UTF-8', async () => {
  await AsyncStorage.setItem('a', 'x'.repeat(ROW_BYTES - 1));
  await AsyncStorage.setItem('b', 'é'.repeat(ROW_BYTES / 2));
  expect(await AsyncStorage.getItem('a')).toHaveLength(ROW_BYTES - 1);
  await expect(AsyncStorage.getItem('b')).rejects.toThrow('Row too big');
});

test('storage refuses to grow past 6 MB', async () => {
  await AsyncStorage.setItem('a', 'x'.repeat(DATABASE_BYTES - 1));
  await expect(AsyncStorage.setItem('b', '')).rejects.toThrow('SQLITE_FULL');
  expect(await AsyncStorage.getAllKeys()).toEqual(['a']);
});

test('randomness is real', () => {
  expect(getRandomValues(new Uint8Array(32))).not.toEqual(getRandomValues(new Uint8Array(32)));
  expect(randomUUID()).not.toBe(randomUUID());
});

test('a long list of swipeable rows mounts about a screenful', async () => {
  render(
    <GestureHandlerRootView>
      <FlashList
        data={Array.from({ length: 5000 }, (_, index) => index)}
        renderItem={({ item }) => (
          <SwipeRow id={item} action="pause" onSwipe={jest.fn()}>
            <Text>Row {item}</Text>
          </SwipeRow>
        )}
      />
    </GestureHandlerRootView>,
  );
  expect((await screen.findAllByText(/^Row/)).length).toBeLessThan(40);
});
