import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

// With a cold cache, React Native's parts are compiled as they are first drawn.
const PATIENCE = { timeout: 60_000, interval: 100 };

const watchers = [];

/** Calls back whenever something that was waited for has appeared. */
export const onEachSight = (watcher) => watchers.push(watcher);

/** An open sheet covers everything else. */
function front() {
  const sheet = screen.UNSAFE_queryByType(Modal);
  return sheet ? within(sheet) : screen;
}

function withScreenText(error) {
  const shown = screen.queryAllByText(/\w/).map(({ children }) => children.filter((child) => child.trim));
  const [missed] = error.message.split('\n');
  return new Error(`${missed}\nOn screen: ${shown.map((words) => words.join('')).join(' | ')}`);
}

/** `touch` gets what was found in the same tick, before a reply can disable it or hand its row to another. */
export function eventually(look, touch?) {
  const attempt = () => {
    const found = look();
    for (const watcher of watchers) watcher();
    touch?.(found);
    return found;
  };
  return waitFor(attempt, { ...PATIENCE, onTimeout: withScreenText });
}

export const see = (text) => eventually(() => screen.getAllByText(text)[0]);

export const labelled = (label, touch?) => eventually(() => front().getAllByLabelText(label)[0], touch);

export const sheetClosed = () => eventually(() => expect(front() === screen).toBe(true));

export async function press(name, role = 'button') {
  await eventually(() => front().getAllByRole(role, { name, disabled: false })[0], fireEvent.press);
  // A row opens its screen on the next tick.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function enter(label, text) {
  await labelled(label, (field) => fireEvent.changeText(field, text));
}

export async function confirm() {
  await press('Confirm');
  await sheetClosed();
}

/** An event from the phone itself. */
export const emit = (name, payload?) => act(() => void DeviceEventEmitter.emit(name, payload));
