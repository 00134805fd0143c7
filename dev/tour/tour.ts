import type { Walk } from './walker';
import { firstRun, settings } from './walks/account';
import { pausing, pausingMany } from './walks/control';
import { creating } from './walks/creating';
import { emptyAccount, longNames, mixedCurrencies, readOnly } from './walks/oddAccounts';
import { crashing, offline, slowAndFailing } from './walks/trouble';
import { automatedBidding, bidding, editing, excluding } from './walks/tuning';
import { drillingDown, watching } from './walks/watching';

/** Every screen, sheet and state. The screenshots and the browser tests both take this tour. */
export const TOUR: Record<string, Walk> = {
  firstRun,
  watching,
  drillingDown,
  pausing,
  pausingMany,
  slowAndFailing,
  offline,
  crashing,
  longNames,
  mixedCurrencies,
  readOnly,
  emptyAccount,
  bidding,
  editing,
  automatedBidding,
  excluding,
  creating,
  settings,
};
