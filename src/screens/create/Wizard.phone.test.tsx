import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Provider } from 'react-redux';

import { catalogApi } from '@/features/wizard/application/catalog.api';

import { keywordRows, startWizard } from '../../../test/support/wizardSteps';
import { Wizard } from './Wizard';

jest.mock('@react-native-community/datetimepicker', () => ({}));

// The first draw loads most of React Native, which is slow with a cold cache.
jest.setTimeout(120_000);

async function showKeywords() {
  const wizard = await startWizard({ step: 'keywords', keywords: keywordRows(1) });
  render(
    <Provider store={wizard.app.store}>
      <NavigationContainer>
        <Wizard />
      </NavigationContainer>
    </Provider>,
  );
  await act(() => Promise.all(wizard.app.dispatch(catalogApi.util.getRunningQueriesThunk())));
  return wizard;
}

test('the return key adds a row, and leaving a row spreads its commas', async () => {
  const { draft } = await showKeywords();
  fireEvent(screen.getByLabelText('Keyword 1'), 'submitEditing');
  fireEvent.changeText(screen.getByLabelText('Keyword 2'), 'walk, run');
  expect(draft().keywords[1].text).toBe('walk, run');
  fireEvent(screen.getByLabelText('Keyword 2'), 'blur');
  expect(draft().keywords.map(({ text }) => text)).toEqual(['word 1', 'walk', 'run']);
  screen.unmount();
});

test('Android’s back button leads to the step before', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const { draft } = await showKeywords();
  act(() => void listening.mock.calls.some(([, handler]) => handler()));
  expect(draft().step).toBe(Platform.OS === 'android' ? 'adGroup' : 'keywords');
  screen.unmount();
});
