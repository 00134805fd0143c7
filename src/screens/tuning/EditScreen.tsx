import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { DiscardGuard } from '@/components/feedback/DiscardGuard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/inputs/Button';
import { FormScreen } from '@/components/layout/FormScreen';
import { InnerHeader } from '@/components/layout/InnerHeader';
import { Screen } from '@/components/layout/Screen';
import { NoteLine } from '@/components/reports/NoteLine';
import { levelNoun } from '@/features/ads/domain/object.rules';
import type { AdGroup, Campaign, Level } from '@/features/ads/domain/object.types';
import { submitEdit } from '@/features/changes/application/proposal.thunks';
import { fieldsOf, FORM_LABELS, type Field } from '@/features/changes/domain/patch.rules';
import type { FormStatus } from '@/features/tuning/application/useForm';
import { useSubmit } from '@/features/tuning/application/useSubmit';
import type { Edit } from '@/features/tuning/domain/edit.rules';

interface EditScreenProps {
  object: Campaign | AdGroup;
  form: FormStatus;
  edit: Edit;
  children: ReactNode;
}

/** The frame of an edit form. Save leads to the confirm sheet, and leaving with changes asks first. */
export function EditScreen({ object, form, edit, children }: EditScreenProps): ReactElement {
  const navigation = useNavigation();
  const [faulty] = Object.keys(edit.problems) as Field[];
  const unsaved = faulty !== undefined || fieldsOf(edit.patch).length > 0;
  const submission = faulty ? null : submitEdit(object, edit.patch);
  const { button, done, refusedFor } = useSubmit({
    kind: 'edit',
    submission,
    form,
    onDone: navigation.goBack,
  });

  // The field with the problem may be scrolled away, or under the keyboard.
  const footer = (
    <>
      {faulty && form.submitted && <NoteLine tone="error" text={`Check the ${FORM_LABELS[faulty]}.`} />}
      {refusedFor && !button.busy && <NoteLine tone="error" text={`Not saved: ${refusedFor}`} />}
      <Button label="Save" {...button} disabled={button.disabled || !unsaved} />
    </>
  );

  return (
    <FormScreen
      header={
        <InnerHeader
          title={`Edit ${levelNoun(object.level)}`}
          subtitle={object.name}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      {children}
      <DiscardGuard unsaved={unsaved && !done} />
    </FormScreen>
  );
}

export function NothingToEdit({ level }: { level: Level }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<InnerHeader title={`Edit ${levelNoun(level)}`} onBack={navigation.goBack} />}>
      <EmptyState
        icon="hourglass-outline"
        title={`This ${levelNoun(level)} has not loaded`}
        detail="Go back and refresh it, then try again."
      />
    </Screen>
  );
}
