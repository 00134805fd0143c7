import { createReducer } from '@reduxjs/toolkit';

export const wizardReducer = createReducer({}, () => {});
