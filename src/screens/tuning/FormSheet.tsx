import { useState, type ReactElement, type ReactNode } from 'react';

import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/inputs/Button';
import type { IconName } from '@/components/layout/Icon';
import { Sheet } from '@/components/layout/Sheet';
import { SheetBody } from '@/components/layout/SheetBody';
import type { Change } from '@/features/changes/domain/change.types';
import { ACCESS_REASONS } from '@/features/changes/domain/gate.rules';
import type { FormStatus } from '@/features/tuning/application/useForm';
import { useSubmit, type Submission } from '@/features/tuning/application/useSubmit';

interface FormSheetProps {
  icon: IconName;
  title: string;
  subtitle: string;
  kind: Change['kind'];
  form: FormStatus;
  /** Null while the form has a problem. */
  submission: Submission | null;
  /** Leaves out Apply, where there turns out to be nothing to set. */
  readOnly?: boolean;
  /** A way on to another screen, which closes the sheet. */
  link?: { label: string; icon: IconName; open: () => void };
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Apply leads to the confirm sheet, and leaving with typed text asks first. */
export function FormSheet({
  kind,
  form,
  submission,
  readOnly,
  link,
  onClose,
  children,
  ...heading
}: FormSheetProps): ReactElement {
  const { button } = useSubmit({ kind, submission, form, onDone: onClose });
  const [leaving, setLeaving] = useState<{ go: () => void }>();

  function leave(onward?: () => void): void {
    const go = (): void => {
      onClose();
      onward?.();
    };
    if (form.typed && !readOnly && !button.busy) setLeaving({ go });
    else go();
  }

  const footer = (
    <>
      {button.disabled && <Notice tone="warning" text={ACCESS_REASONS.offline} />}
      {button.dimmed && <Notice tone="neutral" text={ACCESS_REASONS['read-only']} />}
      <Button label="Apply" {...button} disabled={button.disabled || button.dimmed} />
    </>
  );

  return (
    <>
      <Sheet label={heading.title} onClose={() => leave()}>
        <SheetBody {...heading} onClose={() => leave()} footer={!readOnly && footer}>
          {children}
          {link && (
            <Button
              compact
              variant="text"
              icon={link.icon}
              label={link.label}
              onPress={() => leave(link.open)}
            />
          )}
        </SheetBody>
      </Sheet>
      {leaving && <DiscardSheet onStay={() => setLeaving(undefined)} onDiscard={leaving.go} />}
    </>
  );
}
