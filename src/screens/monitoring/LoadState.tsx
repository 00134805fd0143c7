import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { SkeletonCards } from '@/components/feedback/SkeletonCards';
import { failedCaption } from '@/features/monitoring/domain/captions.rules';

import type { ScopeView } from './useScope';

/** Says why there is nothing to show. Its children show only when Apple itself has said "nothing". */
export function Absence({ view, children }: { view: ScopeView; children: ReactNode }): ReactNode {
  const { lacking, loading, failure, shortfall } = view.standing;
  if (!lacking && !shortfall) return children;
  if (loading) return <SkeletonCards wide={view.reading.scope.of !== 'negatives'} />;
  if (!view.reachable) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not available offline"
        detail="It will load by itself once Apple can be reached."
      />
    );
  }
  return (
    <EmptyState
      icon="warning-outline"
      tone="error"
      title="This could not be loaded"
      detail={failure?.message ?? 'Apple did not send the whole list.'}
      action={{ label: 'Try again', onPress: view.refresh }}
    />
  );
}

/** Says what is missing from, or old in, what is shown. */
export function LoadNotice({ view }: { view: ScopeView }): ReactElement | null {
  const { lacking, loading, failure, shortfall, coverage } = view.standing;
  if (failure) {
    const what = lacking ? 'Some of this could not be loaded' : 'This could not be refreshed';
    return (
      <Notice
        tone="error"
        text={coverage.failed.length > 0 ? failedCaption(coverage.failed) : what}
        detail={failure.message}
        action={{ label: 'Retry', onPress: view.retry }}
      />
    );
  }
  if (loading) return null;
  if (lacking) return <Notice tone="neutral" text="Some of this is not available offline." />;
  if (!shortfall) return null;
  if (shortfall === 'cut') {
    const kept = view.reading.scope.of === 'negatives' ? 'first rows' : 'top spenders';
    return <Notice tone="neutral" text={`Only the ${kept} of this long list are saved.`} />;
  }
  return <Notice tone="warning" text="This list is incomplete: not every row could be read from Apple." />;
}
