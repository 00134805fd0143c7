import { addListener, type UnknownAction } from '@reduxjs/toolkit';

import type { AppDispatch, AppThunk, RootState } from './store.types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Calls back after each action that matches. Returns the way to stop. */
export function onAction<Matched extends UnknownAction>(
  matches: (action: unknown) => action is Matched,
  callback: (action: Matched) => void,
): AppThunk<() => void> {
  // The listener middleware answers this action with that function, which the type of `dispatch` cannot say.
  return (dispatch) =>
    dispatch(
      addAppListener({ predicate: matches, effect: (action) => callback(action) }),
    ) as unknown as () => void;
}

/** Resolves as soon as the state meets the condition. */
export function until(condition: (state: RootState) => boolean): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      if (condition(getState())) return resolve();
      dispatch(
        addAppListener({
          predicate: (_action, state) => condition(state),
          effect(_action, { unsubscribe }) {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}
