import { combineSlices } from '@reduxjs/toolkit';

import { linkSlice } from './link.slice';
import { orgsSlice } from './orgs.slice';
import { settingsSlice } from './settings.slice';
import { signInSlice } from './signIn.slice';

export const accountReducer = combineSlices(signInSlice, orgsSlice, settingsSlice, linkSlice);
