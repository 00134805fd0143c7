import { combineSlices } from '@reduxjs/toolkit';

import { activitySlice } from './activity.slice';
import { proposalSlice } from './proposal.slice';
import { resumeSetSlice } from './resumeSet.slice';

export const changesReducer = combineSlices(proposalSlice, activitySlice, resumeSetSlice);
