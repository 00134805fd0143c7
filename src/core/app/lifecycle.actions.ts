import { createAction } from '@reduxjs/toolkit';

/** Stored data has been read, and the first screen can be drawn. */
export const launched = createAction('app/launched');
export const foregrounded = createAction('app/foregrounded');
export const backgrounded = createAction('app/backgrounded');
/** Whether the device has any network connection. */
export const connectionChanged = createAction<boolean>('app/connectionChanged');
