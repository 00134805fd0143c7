import type { AdObject, ListScope, ObjectRef, Patch } from '@/features/ads/domain/object.types';

export interface Copy {
  object: AdObject;
  /** Rises with the moment at which the read began, or at which the write was answered. */
  order: number;
}

/** Values that one of our own writes is known to have set, and Apple's time for it. */
export interface Amendment {
  target: ObjectRef;
  patch: Patch;
  modifiedAt: number;
}

/** Serving status moves without Apple's modification time, so a tie goes to the later read. */
export function replaces(copy: Copy, held: Copy | undefined): boolean {
  if (!held) return true;
  if (copy.object.modifiedAt === held.object.modifiedAt) return copy.order >= held.order;
  return copy.object.modifiedAt > held.object.modifiedAt;
}

/** A stored or lagging copy can predate writes that the activity log knows were applied. */
export function amend(object: AdObject, oldestFirst: readonly Amendment[] = []): AdObject {
  return oldestFirst
    .filter(({ modifiedAt }) => modifiedAt > object.modifiedAt)
    .reduce((amended, { patch, modifiedAt }) => ({ ...amended, ...patch, modifiedAt }), object);
}

const LONGEST_LAG_MS = 120_000;

/** A lagging read leaves out what has just been created, so that absence proves no deletion. */
export function isTooNewToMiss(object: AdObject | undefined, readAt: number): boolean {
  return Math.abs(readAt - (object?.createdAt ?? 0)) < LONGEST_LAG_MS;
}

export function shelfKey(place: ListScope | ObjectRef): string {
  return place.level === 'campaign' ? place.level : `${place.level}:${place.campaignId}`;
}

export function adGroupIdOf(scope: ListScope): number | undefined {
  return scope.level === 'keyword' ? scope.adGroupId : undefined;
}

export function listKey(scope: ListScope): string {
  const adGroupId = adGroupIdOf(scope);
  return adGroupId === undefined ? shelfKey(scope) : `${shelfKey(scope)}:${adGroupId}`;
}

/** For an object on the scope's shelf. */
export function inScope(object: AdObject, scope: ListScope): boolean {
  const adGroupId = adGroupIdOf(scope);
  return adGroupId === undefined || (object.level === 'keyword' && object.adGroupId === adGroupId);
}

/** The keys of every list that an object belongs in. */
export function listKeysOf(object: AdObject): string[] {
  return object.level === 'keyword' ? [shelfKey(object), listKey(object)] : [shelfKey(object)];
}
