import type { ReactElement } from 'react';

import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { Sheet } from '@/components/layout/Sheet';
import { SheetBody } from '@/components/layout/SheetBody';

const TITLE = 'Discard what you entered?';

interface DiscardSheetProps {
  /** What would be lost, where the title does not say enough. */
  detail?: string;
  onStay: () => void;
  onDiscard: () => void;
}

/** The question that comes before typed text is lost. */
export function DiscardSheet({
  detail = 'It has not been saved.',
  onStay,
  onDiscard,
}: DiscardSheetProps): ReactElement {
  return (
    <Sheet label={TITLE} onClose={onStay}>
      <SheetBody
        icon="alert-circle-outline"
        tone="warning"
        title={TITLE}
        subtitle={detail}
        footer={
          <ButtonRow>
            <Button variant="secondary" label="Keep editing" onPress={onStay} />
            <Button variant="danger" label="Discard" onPress={onDiscard} />
          </ButtonRow>
        }
      />
    </Sheet>
  );
}
