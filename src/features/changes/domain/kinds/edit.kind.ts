import * as v from 'valibot';

import { upperFirst } from '@/core/text/words';
import { sameMoney } from '@/features/ads/domain/money.rules';
import { MoneySchema } from '@/features/ads/domain/money.types';
import { figureText, moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { effectiveBid, LEVEL_LABELS } from '@/features/ads/domain/object.rules';
import { PatchSchema, type ObjectView, type Patch, type Pausable } from '@/features/ads/domain/object.types';

import { editConsequences, movesSchedule, totalBudgetOf } from '../editConsequences.rules';
import { fieldProblem } from '../editLimits.rules';
import type { ProposableKind, Shift, World } from '../kind.types';
import { differingFields, fieldsOf, FORM_LABELS, patching, pickFields, type Field } from '../patch.rules';
import { moneyShift, shiftOf, shiftSentence } from '../shift.rules';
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

export const EditChangeSchema = v.object({
  kind: v.literal('edit'),
  target: TargetSchema,
  from: PatchSchema,
  to: PatchSchema,
  /** The account's zone, in which an end time is read as a date. */
  timeZone: v.string(),
  /** What a campaign's end date allows before and after, where the edit bears on that. */
  total: v.optional(v.object({ from: v.nullable(MoneySchema), to: v.nullable(MoneySchema) })),
});

/** New values for an object's fields: a bid, a budget, a name and so on. */
export type EditChange = v.InferOutput<typeof EditChangeSchema>;

/** Apple lets these be changed, but never emptied again. */
const NEVER_EMPTY: readonly Field[] = ['bid', 'defaultBid', 'targetCpa'];
const DOUBLED = 100;

function valuesOf(object: Pausable, objects: ObjectView): Patch {
  return object.level === 'keyword' ? { ...object, bid: effectiveBid(object, objects) } : object;
}

export function editChange(object: Pausable, to: Patch, world: Omit<World, 'checked'>): EditChange {
  const from = pickFields(valuesOf(object, world.objects), fieldsOf(to));
  const total =
    object.level === 'campaign' && movesSchedule(to)
      ? { from: totalBudgetOf(object, world), to: totalBudgetOf({ ...object, ...to }, world) }
      : undefined;
  return { kind: 'edit', target: targetOf(object), from, to, timeZone: world.timeZone, total };
}

function fieldShifts({ target, from, to, timeZone }: EditChange, fields: readonly Field[]): Shift[] {
  return fields.map((field) => shiftOf(from, to, field, { level: target.level, timeZone }));
}

/** The total budget comes just before the end date that stands for it. */
function shiftsOf(change: EditChange): Shift[] {
  const { to, total } = change;
  const plain = fieldsOf(to).filter((field) => field !== 'endTime');
  const shifts = fieldShifts(change, plain);
  if (total?.from || total?.to) shifts.push(moneyShift(FORM_LABELS.endTime, total.from, total.to));
  if (to.endTime !== undefined) shifts.push(...fieldShifts(change, ['endTime']));
  return shifts;
}

/** The name of the one thing that the user changed, if it was only one. */
function soleLabel({ to }: EditChange): string | undefined {
  const [field, other] = fieldsOf(to);
  return field && !other ? FORM_LABELS[field] : undefined;
}

/** An end date was worked out from a daily budget and a day, and means another total once either moves. */
function totalObstacle(proposed: EditChange, { total }: EditChange): string | undefined {
  const asked = proposed.to.endTime ? proposed.total?.to : undefined;
  if (!asked || !total?.to || sameMoney(asked, total.to)) return undefined;
  const amounts = `${moneyText(total.to, 'setting')}, not ${moneyText(asked, 'setting')}`;
  return `That end date would now allow ${amounts}. Cancel, and save again.`;
}

function doublingWarning({ label, percent = 0 }: Shift): string | undefined {
  if (percent < DOUBLED) return undefined;
  return percent === DOUBLED ? `This doubles the ${label}.` : `This more than doubles the ${label}.`;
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
    const warning = fieldShifts({ ...proposed, to: current }, differingFields(proposed.from, current))
      .map(
        ({ label, from, to }) =>
          `The ${label} has changed since, from ${figureText(from)} to ${figureText(to)}.`,
      )
      .join(' ');

    // Apple may hold a CPA goal that it does not show, so a removal is always worth sending.
    const fields = differingFields(proposed.to, { ...current, cpaGoal: current.cpaGoal ?? undefined });
    const to = fields.length > 0 ? pickFields(proposed.to, fields) : proposed.to;
    const change = editChange(object, to, world);
    if (fields.length === 0) return { change, obstacle: 'It already has this value.' };

    const problems = fields.map((field) => fieldProblem(object, to, field, world.objects));
    return {
      change,
      obstacle: problems.find((problem) => problem !== null) ?? totalObstacle(proposed, change),
      warning: warning || undefined,
    };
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
      title: soleLabel(change) ? `Confirm ${soleLabel(change)} change` : 'Confirm changes',
      subject: typeset(subject),
      sentence: shiftSentence(subject, shifts),
      shifts,
      facts: [...parentFacts(target, world.objects), ...consequences.flatMap(({ facts = [] }) => facts)],
      warnings: [
        ...shifts.flatMap((shift) => doublingWarning(shift) ?? []),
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
    const only = soleLabel(change);
    const values = shifts.map(
      ({ label, from, to }) => `${label === only ? '' : `${label} `}${figureText(from)} → ${figureText(to)}`,
    );
    const name = shortName(change.target);
    return {
      icon: shifts.every(({ to }) => to.currency) ? 'options-outline' : 'create-outline',
      title: only ? `${upperFirst(only)} of ${name}` : `Edit ${name}`,
      detail: `${LEVEL_LABELS[change.target.level]} · ${values.join(', ')}`,
      done: 'saved',
    };
  },

  reverse(change) {
    const { from, to } = change;
    const fields = fieldsOf(to).filter((field) => from[field] !== null || !NEVER_EMPTY.includes(field));
    if (fields.length === 0) return null;
    // It asks for the old end date, whatever total that allows by now.
    return { ...change, from: pickFields(to, fields), to: pickFields(from, fields), total: undefined };
  },
};
