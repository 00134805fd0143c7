import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { Sheet } from '@/components/layout/Sheet';
import { SheetBody } from '@/components/layout/SheetBody';

const TITLE = 'Discard what you entered?';

/** Asks before its screen is left with something unsaved, by Back, a swipe or Android's button. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  const stay = (): void => setLeaving(null);
  return (
    <Sheet label={TITLE} onClose={stay}>
      <SheetBody
        icon="alert-circle-outline"
        tone="warning"
        title={TITLE}
        subtitle="It has not been saved."
        footer={
          <ButtonRow>
            <Button variant="secondary" label="Keep editing" onPress={stay} />
            <Button variant="danger" label="Discard" onPress={() => navigation.dispatch(leaving)} />
          </ButtonRow>
        }
      />
    </Sheet>
  );
}
