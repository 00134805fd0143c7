import { combineSlices } from '@reduxjs/toolkit';

import { cacheSlice } from './cache.slice';
import { objectsSlice } from './objects.slice';
import { reportsSlice } from './reports.slice';
import { viewSlice } from './view.slice';

export const monitoringReducer = combineSlices(objectsSlice, reportsSlice, cacheSlice, viewSlice);
