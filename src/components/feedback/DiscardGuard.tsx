import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DiscardSheet } from './DiscardSheet';

/** Asks before its screen is left with something unsaved, by Back, a swipe or Android's button. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return <DiscardSheet onStay={() => setLeaving(null)} onDiscard={() => navigation.dispatch(leaving)} />;
}
