import { createReducer } from '@reduxjs/toolkit';

export const premiumReducer = createReducer({}, () => {});
