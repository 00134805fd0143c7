import * as v from 'valibot';

import { LEVEL_LABELS, levelNoun, MATCH_LABELS, nameOf } from '@/features/ads/domain/object.rules';
import type { Level, MatchType, ObjectView, Pausable } from '@/features/ads/domain/object.types';
import { parentRefs, parentsOf, type Place } from '@/features/ads/domain/parents.rules';

import type { Fact, Lookup, World } from './kind.types';

export const TargetSchema = v.object({
  level: v.picklist(['campaign', 'adGroup', 'keyword']),
  id: v.number(),
  campaignId: v.number(),
  adGroupId: v.optional(v.number()),
  name: v.string(),
});

/** The object that a change is for, with the name that it had at the time. */
export type Target = v.InferOutput<typeof TargetSchema>;

export function targetOf(object: Pausable): Target {
  const { level, id, campaignId } = object;
  const target = { level, id, campaignId, name: nameOf(object) };
  return object.level === 'keyword' ? { ...target, adGroupId: object.adGroupId } : target;
}

/** "Keyword 'budget planner' (Exact)". */
export function phrase(level: Level, name: string, matchType?: MatchType): string {
  return `${LEVEL_LABELS[level]} '${name}'${matchType ? ` (${MATCH_LABELS[matchType]})` : ''}`;
}

/** A phrase as it is shown, with curly quotes around the name. Those within the name are the user's. */
export function typeset(spoken: string): string {
  return spoken.replace(/'(.*)'/, '‘$1’');
}

export function targetPhrase(target: Target, objects: ObjectView): string {
  const object = objects.find(target);
  return phrase(target.level, target.name, object?.level === 'keyword' ? object.matchType : undefined);
}

/** A keyword's text is quoted, since it reads as part of the sentence otherwise. */
export function shortName({ level, name }: Pick<Target, 'level' | 'name'>): string {
  return level === 'keyword' ? `‘${name}’` : name;
}

export function parentLookups(place: Place): Lookup[] {
  return parentRefs(place).map((object) => ({ object }));
}

export function parentFacts(place: Place, objects: ObjectView): Fact[] {
  return parentsOf(place, objects).map((parent) => ({
    label: LEVEL_LABELS[parent.level],
    value: nameOf(parent),
  }));
}

export function deletedObstacle(target: Target, { objects, checked }: World): string | undefined {
  const gone = checked && (objects.find(target)?.deleted ?? true);
  return gone ? `This ${levelNoun(target.level)} has been deleted.` : undefined;
}

export function deletedParentObstacle(place: Place, objects: ObjectView): string | undefined {
  const parent = parentsOf(place, objects).find(({ deleted }) => deleted);
  return parent && `${phrase(parent.level, nameOf(parent))} has been deleted.`;
}
