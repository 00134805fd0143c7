import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FormScreen } from '@/components/layout/FormScreen';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { isReadOnly } from '@/features/ads/domain/org.rules';
import { selectUnfinishedCreation } from '@/features/changes/application/activity.selectors';
import { ACCESS_REASONS } from '@/features/changes/domain/gate.rules';
import { selectPremium } from '@/features/premium/application/premium.selectors';
import { requirePremium } from '@/features/premium/application/premium.thunks';
import { selectEditingRemainder } from '@/features/wizard/application/wizard.selectors';

import { UnfinishedCreation } from './UnfinishedCreation';
import { Wizard } from './Wizard';

export function CreateScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const org = useActiveOrg();
  const premium = useAppSelector(selectPremium);
  const unfinished = useAppSelector((state) => selectUnfinishedCreation(state, org.orgId));
  const editing = useAppSelector((state) => selectEditingRemainder(state, org.orgId));

  const mayCreate = premium && !isReadOnly(org);
  if (mayCreate && (editing || !unfinished)) return <Wizard />;
  if (unfinished) return <UnfinishedCreation batch={unfinished} />;

  return (
    <FormScreen aboveDock centered>
      {isReadOnly(org) ? (
        <EmptyState
          icon="eye-outline"
          title="You cannot create campaigns here"
          detail={ACCESS_REASONS['read-only']}
        />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title="Creating campaigns needs Premium"
          detail="Whatever you have entered is kept."
          action={{ label: 'Get Premium', onPress: () => void dispatch(requirePremium()) }}
        />
      )}
    </FormScreen>
  );
}
