import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { Notice } from '@/components/feedback/Notice';
import { countOf } from '@/core/format/numbers';
import { selectUnsettledTitles } from '@/features/changes/application/activity.selectors';

/** Names the changes whose outcome could stay unknown once the stored credentials are gone. */
export function UnsettledWarning({ consequence }: { consequence: string }): ReactElement | null {
  const titles = useAppSelector(selectUnsettledTitles, shallowEqual);
  if (titles.length === 0) return null;
  return (
    <Notice
      tone="warning"
      text={`${countOf(titles.length, 'change')} not confirmed. ${consequence}, so look at ads.apple.com.`}
      detail={titles.join('\n')}
    />
  );
}
