import { combineSlices } from '@reduxjs/toolkit';

import { objectsSlice } from './objects.slice';

export const monitoringReducer = combineSlices(objectsSlice);
