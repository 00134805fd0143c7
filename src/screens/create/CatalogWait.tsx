import { useEffect, useRef, type ReactElement } from 'react';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SkeletonCards } from '@/components/feedback/SkeletonCards';
import { selectReachable } from '@/features/account/application/account.selectors';

/** Opening a step reads its list again once that is 2 minutes old. */
export const KEEP_FRESH = { refetchOnMountOrArgChange: 120 };

interface CatalogWaitProps {
  /** What is being read, such as "apps". */
  what: string;
  query: { isFetching: boolean; error?: { message?: string }; refetch: () => unknown };
}

/** Stands in for a list from Apple while it loads, or after it failed. */
export function CatalogWait({ what, query: { isFetching, error, refetch } }: CatalogWaitProps): ReactElement {
  const reachable = useAppSelector(selectReachable);
  const wasReachable = useRef(reachable);

  useEffect(() => {
    if (reachable && !wasReachable.current) refetch();
    wasReachable.current = reachable;
  }, [reachable, refetch]);

  if (isFetching || !error) return <SkeletonCards rows={1} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="error"
      title={`The ${what} could not be loaded`}
      detail={error.message}
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}
