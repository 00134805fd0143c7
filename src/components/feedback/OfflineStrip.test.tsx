import { renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { OfflineStrip } from './OfflineStrip';

test('a countdown is announced once, after whatever is being spoken', async () => {
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await renderAsync(<OfflineStrip text="Rate limit · Trying again in 9 s" />);
  await screen.rerenderAsync(<OfflineStrip text="Rate limit · Trying again in 8 s" />);
  expect(spoken.mock.calls).toEqual([['Rate limit', { queue: true }]]);
});
