import type { Parsed } from '@/core/text/parsed.types';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyInputText } from '@/features/ads/domain/moneyInput.rules';
import type { ObjectView, Patch, Pausable } from '@/features/ads/domain/object.types';
import { fieldProblem } from '@/features/changes/domain/editLimits.rules';
import { differingFields, pickFields, type Field } from '@/features/changes/domain/patch.rules';

/** What each of a form's fields means. */
export type Entries<Name extends Field> = { [Key in Name]: Parsed<Patch[Key]> };

/** What an edit form would send, and what stands in the way. */
export interface Edit {
  patch: Patch;
  problems: Partial<Record<Field, string>>;
}

export function amountText(money: Money | null): string {
  return money ? moneyInputText(money) : '';
}

/** Only the `edited` fields are read, so a value that the user left alone is never sent or refused. */
export function editOf<Name extends Field>(
  object: Pausable,
  entries: Entries<Name>,
  edited: readonly Name[],
  objects: ObjectView,
): Edit {
  const entered: Patch = Object.fromEntries(edited.map((field) => [field, entries[field].value]));
  const changed = differingFields(entered, object);
  const patch = pickFields(entered, changed);

  const problems: Edit['problems'] = {};
  for (const field of edited) {
    const problem = changed.includes(field)
      ? fieldProblem(object, patch, field, objects)
      : entries[field].problem;
    if (problem) problems[field] = problem;
  }
  return { patch, problems };
}
