import { createReducer } from '@reduxjs/toolkit';

export const accountReducer = createReducer({}, () => {});
