import * as v from 'valibot';

import { figureText } from '@/features/ads/domain/moneyDisplay.rules';
import { adGroupRef, effectiveBid, LEVEL_LABELS } from '@/features/ads/domain/object.rules';
import { PatchSchema, type ObjectView, type Patch, type Pausable } from '@/features/ads/domain/object.types';

import { editConsequences } from '../editConsequences.rules';
import { fieldProblem } from '../editLimits.rules';
import type { ProposableKind, Shift } from '../kind.types';
import { differingFields, fieldsOf, patching, pickFields, type Field } from '../patch.rules';
import { shiftOf, shiftSentence } from '../shift.rules';
import {
  deletedObstacle,
  parentFacts,
  parentLookups,
  shortName,
  targetOf,
  targetPhrase,
  TargetSchema,
} from '../target.rules';

export const EditChangeSchema = v.object({
  kind: v.literal('edit'),
  target: TargetSchema,
  from: PatchSchema,
  to: PatchSchema,
  /** The account's zone, in which an end time is read as a date. */
  timeZone: v.string(),
});

/** New values for an object's fields: a bid, a budget, a name and so on. */
export type EditChange = v.InferOutput<typeof EditChangeSchema>;

/** Apple lets these be changed, but never emptied again. */
const NEVER_EMPTY: readonly Field[] = ['bid', 'defaultBid', 'targetCpa'];
const DOUBLED = 100;

/** A keyword with no bid of its own bids its ad group's. */
function valuesOf(object: Pausable, objects: ObjectView): Patch {
  if (object.level !== 'keyword') return object;
  return {
    ...object,
    bid: effectiveBid(object, objects.find(adGroupRef(object.campaignId, object.adGroupId))),
  };
}

export function editChange(object: Pausable, to: Patch, objects: ObjectView, timeZone: string): EditChange {
  const from = pickFields(valuesOf(object, objects), fieldsOf(to));
  return { kind: 'edit', target: targetOf(object), from, to, timeZone };
}

function shiftsOf({ target, from, to, timeZone }: EditChange, fields = fieldsOf(to)): Shift[] {
  return fields.map((field) => shiftOf(from, to, field, { level: target.level, timeZone }));
}

export const editKind: ProposableKind<EditChange> = {
  ...patching,

  context: ({ target, to }) =>
    to.dailyBudget ? [{ list: { level: 'adGroup', campaignId: target.id } }] : parentLookups(target),

  review(proposed, world) {
    const object = world.objects.find(proposed.target);
    const deleted = deletedObstacle(proposed.target, world);
    if (!object || deleted) return { change: proposed, obstacle: deleted };

    const current = valuesOf(object, world.objects);
    const warning = shiftsOf({ ...proposed, to: current }, differingFields(proposed.from, current))
      .map(
        ({ label, from, to }) =>
          `The ${label} has changed since, from ${figureText(from)} to ${figureText(to)}.`,
      )
      .join(' ');

    const fields = differingFields(proposed.to, current);
    const to = fields.length > 0 ? pickFields(proposed.to, fields) : proposed.to;
    const change = editChange(object, to, world.objects, world.timeZone);
    if (fields.length === 0) return { change, obstacle: 'It already has this value.' };

    const problems = fields.map((field) => fieldProblem(object, to, field, world.objects));
    return { change, obstacle: problems.find((problem) => problem !== null), warning: warning || undefined };
  },

  describe(change, world) {
    const { target, to } = change;
    const object = world.objects.find(target);
    const inherited = object?.level === 'keyword' && object.bid === null;
    const shifts = shiftsOf(change).map((shift) =>
      inherited ? { ...shift, fromNote: 'ad group default' } : shift,
    );
    const subject = targetPhrase(target, world.objects);
    const consequences = object ? editConsequences(object, to, world) : [];
    return {
      title: shifts.length === 1 ? `Confirm ${shifts[0]?.label} change` : 'Confirm changes',
      subject,
      sentence: shiftSentence(subject, shifts),
      shifts,
      facts: [...parentFacts(target, world.objects), ...consequences.flatMap(({ facts = [] }) => facts)],
      warnings: [
        ...shifts
          .filter(({ percent = 0 }) => percent >= DOUBLED)
          .map(
            ({ label, percent }) => `This ${percent === DOUBLED ? '' : 'more than '}doubles the ${label}.`,
          ),
        ...consequences.flatMap(({ warnings = [] }) => warnings),
      ],
      notes: [
        ...(inherited
          ? ['From now on this keyword keeps its own bid, whatever its ad group’s default.']
          : []),
        ...consequences.flatMap(({ notes = [] }) => notes),
      ],
    };
  },

  summarize(change) {
    const shifts = shiftsOf(change);
    const only = shifts.length === 1 ? shifts[0]?.label : undefined;
    const values = shifts.map(
      ({ label, from, to }) => `${only ? '' : `${label} `}${figureText(from)} → ${figureText(to)}`,
    );
    const name = shortName(change.target);
    return {
      icon: shifts.every(({ to }) => to.currency) ? 'options-outline' : 'create-outline',
      title: only ? `${only.charAt(0).toUpperCase()}${only.slice(1)} of ${name}` : `Edit ${name}`,
      detail: `${LEVEL_LABELS[change.target.level]} · ${values.join(', ')}`,
      done: 'saved',
    };
  },

  reverse(change) {
    const { from, to } = change;
    const fields = fieldsOf(to).filter((field) => from[field] !== null || !NEVER_EMPTY.includes(field));
    return fields.length > 0
      ? { ...change, from: pickFields(to, fields), to: pickFields(from, fields) }
      : null;
  },
};
