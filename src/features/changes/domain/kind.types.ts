import type { WriteCall } from '@/core/api/call.types';
import type { Failure } from '@/core/api/failure';
import type { AdsApi } from '@/features/ads/domain/ads.api';
import type { Figure } from '@/features/ads/domain/money.types';
import type { AdObject, ListScope, ObjectRef, ObjectView } from '@/features/ads/domain/object.types';

/** What a change is judged against. */
export interface World {
  objects: ObjectView;
  /** The objects that the change looks up have just been read from Apple. */
  checked: boolean;
  now: number;
  timeZone: string;
}

export type Lookup = { object: ObjectRef; list?: undefined } | { list: ListScope; object?: undefined };

export interface Reviewed<C> {
  /** The change, with the true old values. */
  change: C;
  /** Why it will not be sent. */
  obstacle?: string;
  /** What the user should know before confirming. */
  warning?: string;
}

/** One value, before and after. */
export interface Shift {
  label: string;
  from: Figure;
  to: Figure;
  percent?: number;
  /** Qualifies the old value, as in "ad group default". */
  fromNote?: string;
}

export interface Fact {
  label: string;
  value: string;
}

/** What the confirm sheet says. */
export interface Description {
  title: string;
  subject: string;
  /** The whole change in one sentence: what a screen reader says, and what a Confirm is bound to. */
  sentence: string;
  shifts: Shift[];
  facts: Fact[];
  warnings: string[];
  notes: string[];
}

/** What the activity log and toasts say. It needs no object, so it can be read offline. */
export interface ChangeSummary {
  icon: 'pause' | 'play' | 'options-outline' | 'create-outline' | 'add' | 'ban-outline' | 'trash-outline';
  title: string;
  detail: string;
  /** Completes "18 …" and "Not …". */
  done: 'paused' | 'resumed' | 'saved' | 'added' | 'removed' | 'created';
}

/** Apple's answer for one change. Success with no object is for writes that return none of ours. */
export interface Reply {
  object?: AdObject;
  gone?: ObjectRef;
  failure?: Failure;
}

export type Verdict =
  | { outcome: 'applied'; reason?: undefined }
  /** `unverifiable` is for a value that Apple accepts but does not show. */
  | { outcome: 'not-applied' | 'unverifiable'; reason: string };

export type Some<T> = readonly [T, ...T[]];

/** What the change path needs in order to send, verify and log one kind of change. */
export interface ChangeKind<C> {
  /** Equal for changes that touch the same thing. */
  subject(change: C): string;
  /** The read that shows whether the change took effect. */
  lookup(change: C): Lookup;
  /** Finds the object that would show the change, after that read. */
  locate(change: C, objects: ObjectView): AdObject | undefined;
  verify(change: C, object: AdObject | undefined): Verdict;
  summarize(change: C): ChangeSummary;
  /** Changes for which this holds are sent together, in bulk calls. */
  isBulk?(change: C): boolean;
  /** Resolves with one reply for each change, in order. */
  send(changes: Some<C>, ads: AdsApi, call: WriteCall): Promise<Reply[]>;
}

/** A kind that the user confirms by itself, rather than as a step of a new campaign. */
export interface ProposableKind<C> extends ChangeKind<C> {
  /** What else the check reads, besides `lookup`. */
  context(change: C): Lookup[];
  review(change: C, world: World): Reviewed<C>;
  describe(change: C, world: World): Description;
  reverse?(change: C): C | null;
}
