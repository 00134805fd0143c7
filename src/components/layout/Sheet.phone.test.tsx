import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Text } from 'react-native';

import { showToast } from '@/components/feedback/toast';
import { ToastHost } from '@/components/feedback/ToastHost';
import { TextField } from '@/components/inputs/TextField';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

const closed = jest.fn();
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function BidForm() {
  const [text, setText] = useState('');
  return <TextField label="New bid" value={text} onChangeText={setText} />;
}

function Sheets({ open }) {
  return (
    <>
      <SheetProvider>
        {open.map((name) => (
          <Sheet key={name} label={name} onClose={() => closed(name)}>
            {name === 'Bid' ? <BidForm /> : <Text>{name}</Text>}
          </Sheet>
        ))}
      </SheetProvider>
      <ToastHost />
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<Sheets open={['Bid']} />);
});
afterEach(() => jest.useRealTimers());

test('a covered sheet is hidden, and keeps what was typed', () => {
  fireEvent.changeText(screen.getByLabelText('New bid'), '1,44');
  screen.rerender(<Sheets open={['Bid', 'Confirm']} />);
  expect(screen.queryByLabelText('New bid')).toBeNull();
  screen.rerender(<Sheets open={['Bid']} />);
  expect(screen.getByLabelText('New bid')).toHaveDisplayValue('1,44');
});

test("Android's back button closes only the top sheet", () => {
  screen.rerender(<Sheets open={['Bid', 'Confirm']} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(closed.mock.calls).toEqual([['Confirm']]);
});

test('a sheet that follows another in the same tick takes over its modal', async () => {
  const modal = screen.UNSAFE_getByType(Modal);
  screen.rerender(<Sheets open={[]} />);
  screen.rerender(<Sheets open={['Confirm']} />);
  await pass(500);
  expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
});

test('a toast shows above a sheet, and outlives it', async () => {
  act(() => showToast({ tone: 'error', title: 'Not applied' }));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not applied')).toBeOnTheScreen();
  screen.rerender(<Sheets open={[]} />);
  await pass(1);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByText('Not applied')).toBeOnTheScreen();
  await pass(5000);
  expect(screen.queryByText('Not applied')).toBeNull();
});
