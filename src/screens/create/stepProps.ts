import type { Ref } from 'react';
import type { View } from 'react-native';

import type { TextFieldProps } from '@/components/inputs/TextField';
import type { Org } from '@/features/ads/domain/org.types';
import type { DraftCheck } from '@/features/wizard/domain/check.rules';
import { DRAFT_LABELS } from '@/features/wizard/domain/draft.rules';
import type { Remainder } from '@/features/wizard/domain/remainder.rules';
import type { Setting } from '@/features/wizard/domain/steps.rules';
import type { Draft, Problems } from '@/features/wizard/domain/wizard.types';

export interface StepProps {
  org: Org;
  draft: Draft;
  setting: Setting;
  check: DraftCheck;
  /** Set when the campaign exists, and only the rest of it is being edited. */
  remainder?: Remainder;
  /** For what should be scrolled into view when the step's problems stop the user. */
  faultRef: Ref<View>;
  /** Empty until the user has tried to go on. */
  problems: Problems;
  edit: (edits: Partial<Draft>) => void;
}

type TypedField = Exclude<keyof typeof DRAFT_LABELS, 'startDay' | 'name'>;

/** Ties a text or money field to its answer in the draft. */
export function fieldProps({ draft, problems, edit }: StepProps, field: TypedField): TextFieldProps {
  return {
    label: DRAFT_LABELS[field],
    value: draft[field],
    error: problems[field],
    onChangeText: (text) => edit({ [field]: text }),
  };
}
