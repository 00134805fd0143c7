import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { SkeletonCards } from '@/components/feedback/SkeletonCards';
import { Button } from '@/components/inputs/Button';
import { IconButton } from '@/components/inputs/IconButton';
import { Columns } from '@/components/layout/Columns';
import { FormScreen } from '@/components/layout/FormScreen';
import { InnerHeader } from '@/components/layout/InnerHeader';
import {
  selectActiveOrg,
  selectListedOrgs,
  selectReachable,
} from '@/features/account/application/account.selectors';
import { chooseOrg, listOrgs } from '@/features/account/application/orgs.thunks';
import { headStart } from '@/features/monitoring/application/scope.thunks';
import { selectPremium } from '@/features/premium/application/premium.selectors';
import type { ScreenProps } from '@/navigation/routes.types';

import { DeleteCredentialsSheet } from './DeleteCredentialsSheet';
import { OrgRow } from './OrgRow';
import { useAttempt } from './useAttempt';

export function OrgPickerScreen({ navigation, route }: ScreenProps<'FirstOrg' | 'OrgPicker'>): ReactElement {
  const dispatch = useAppDispatch();
  const orgs = useAppSelector(selectListedOrgs);
  const activeOrgId = useAppSelector(selectActiveOrg)?.orgId;
  const premium = useAppSelector(selectPremium);
  const reachable = useAppSelector(selectReachable);
  const { busy, failure, run } = useAttempt();
  const [deleting, setDeleting] = useState(false);

  const first = route.name === 'FirstOrg';
  const refresh = useCallback(() => run(() => dispatch(listOrgs())), [dispatch, run]);
  // The first pick follows connecting, which has just read the list.
  const [listOnOpen] = useState(orgs.length === 0 || (!first && reachable));
  useEffect(() => {
    if (listOnOpen) refresh();
  }, [listOnOpen, refresh]);

  const openable = orgs.filter((org) => org.access === 'open');
  // With only one to pick, its figures can be on their way before the tap.
  const certainPick = first && openable.length === 1 ? openable[0]?.orgId : undefined;
  useEffect(() => {
    if (certainPick !== undefined) void dispatch(headStart({ of: 'account' }, certainPick));
  }, [certainPick, dispatch]);

  async function choose(orgId: number): Promise<void> {
    if (first || premium) await dispatch(headStart({ of: 'account' }, orgId));
    await dispatch(chooseOrg(orgId));
  }

  const header = (
    <InnerHeader
      title="Choose an organization"
      onBack={first ? undefined : navigation.goBack}
      right={<IconButton icon="refresh-outline" label="Refresh" busy={busy} onPress={refresh} />}
    />
  );
  const nothingListed = busy ? (
    <SkeletonCards wide />
  ) : (
    <EmptyState
      icon={failure ? 'warning-outline' : 'business-outline'}
      tone={failure ? 'error' : undefined}
      title={failure ? 'The organizations could not be loaded' : 'No organizations'}
      detail={failure?.message ?? 'Ask an account admin to give this API user access in Apple Ads.'}
      action={{ label: 'Try again', onPress: refresh }}
    />
  );

  return (
    <FormScreen wide header={header}>
      {orgs.length === 0 && nothingListed}
      {orgs.length > 0 && failure && (
        <Notice tone="warning" text="This list may be out of date" detail={failure.message} />
      )}
      {!premium && openable.length > 1 && (
        <Notice
          tone="neutral"
          text="The free plan includes one organization. Premium switches between them."
        />
      )}
      <Columns>
        {orgs.map((org) => (
          <OrgRow
            key={org.orgId}
            org={org}
            active={org.orgId === activeOrgId}
            onChoose={org.orgId === activeOrgId ? navigation.goBack : () => void choose(org.orgId)}
          />
        ))}
      </Columns>
      {first && (
        <Button compact variant="text" label="Use other credentials" onPress={() => setDeleting(true)} />
      )}
      {deleting && <DeleteCredentialsSheet onClose={() => setDeleting(false)} />}
    </FormScreen>
  );
}
