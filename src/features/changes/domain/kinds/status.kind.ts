import * as v from 'valibot';

import { LEVEL_LABELS, levelNoun, statusLabel } from '@/features/ads/domain/object.rules';
import { StatusSchema, type Pausable, type Status } from '@/features/ads/domain/object.types';

import { fieldProblem } from '../editLimits.rules';
import type { ProposableKind } from '../kind.types';
import { patching } from '../patch.rules';
import { resumeWarning, SERVING_LAG, stakeOf } from '../resume.rules';
import { shiftOf, shiftSentence } from '../shift.rules';
import {
  deletedObstacle,
  parentFacts,
  parentLookups,
  shortName,
  targetOf,
  targetPhrase,
  TargetSchema,
  typeset,
} from '../target.rules';

export const StatusChangeSchema = v.object({
  kind: v.literal('status'),
  target: TargetSchema,
  from: v.object({ status: StatusSchema }),
  to: v.object({ status: StatusSchema }),
  /** For a resume: the budget or bid that it turns back on, as the user saw it. */
  stake: v.optional(v.string()),
});

/** A plain pause or resume. */
export type StatusChange = v.InferOutput<typeof StatusChangeSchema>;

export const STATUS_VERBS = { PAUSED: 'Pause', ENABLED: 'Resume' } as const;

export function statusChange(object: Pausable, status: Status): StatusChange {
  return { kind: 'status', target: targetOf(object), from: { status: object.status }, to: { status } };
}

export const statusKind: ProposableKind<StatusChange> = {
  ...patching,

  context: ({ target, to }) => (to.status === 'PAUSED' ? [] : parentLookups(target)),

  review(proposed, world) {
    const { target, to } = proposed;
    const object = world.objects.find(target);
    const deleted = deletedObstacle(target, world);
    if (!object || deleted) return { change: proposed, obstacle: deleted };

    const change = statusChange(object, to.status);
    // Only Apple's fresh word counts. A pause is never dropped because of a cached status.
    if (world.checked && object.status === to.status) {
      return { change, obstacle: `It is already ${statusLabel(target.level, to.status).toLowerCase()}.` };
    }
    return {
      change,
      obstacle: fieldProblem(object, to, 'status', world.objects) ?? undefined,
      warning: to.status === 'ENABLED' ? resumeWarning(object, proposed.stake, world) : undefined,
    };
  },

  describe({ target, from, to }, { objects, timeZone }) {
    const pausing = to.status === 'PAUSED';
    const object = objects.find(target);
    const stake = object && !pausing ? stakeOf(object, objects) : undefined;
    const subject = targetPhrase(target, objects);
    const shifts = [shiftOf(from, to, 'status', { level: target.level, timeZone })];
    const sentence = shiftSentence(subject, shifts);
    return {
      title: `${STATUS_VERBS[to.status]} ${levelNoun(target.level)}`,
      subject: typeset(subject),
      sentence: stake ? `${sentence}. ${stake.label} ${stake.value}` : sentence,
      shifts,
      facts: [...parentFacts(target, objects), ...(stake ? [stake] : [])],
      warnings: [],
      notes: pausing ? [SERVING_LAG] : [],
    };
  },

  summarize: ({ target, from, to }) => ({
    icon: to.status === 'PAUSED' ? 'pause' : 'play',
    title: `${STATUS_VERBS[to.status]} ${shortName(target)}`,
    detail: `${LEVEL_LABELS[target.level]} · ${[from, to].map(({ status }) => statusLabel(target.level, status)).join(' → ')}`,
    done: to.status === 'PAUSED' ? 'paused' : 'resumed',
  }),

  reverse: (change) =>
    change.from.status === change.to.status ? null : { ...change, from: change.to, to: change.from },
};
