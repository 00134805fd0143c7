import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { CheckRow } from '@/components/inputs/CheckRow';
import { catalogApi } from '@/features/wizard/application/catalog.api';

import { CatalogWait, KEEP_FRESH } from './CatalogWait';
import { SearchableChoices } from './SearchableChoices';
import type { StepProps } from './stepProps';

export function AppStep({ org, draft, edit }: StepProps): ReactElement {
  const apps = catalogApi.useAppsQuery(org.orgId, KEEP_FRESH);
  if (!apps.data) return <CatalogWait what="apps" query={apps} />;
  if (apps.data.length === 0) {
    return (
      <EmptyState
        icon="apps-outline"
        title="No apps to promote"
        detail="In Apple Ads, link this organization to the App Store Connect account that holds your app."
        action={{ label: 'Check again', busy: apps.isFetching, onPress: () => void apps.refetch() }}
      />
    );
  }

  return (
    <SearchableChoices
      what="apps"
      choices={apps.data}
      renderChoice={({ adamId, name, developer }) => {
        const chosen = draft.app?.adamId === adamId;
        return (
          <CheckRow
            key={adamId}
            role="radio"
            label={name}
            detail={developer}
            checked={chosen}
            onChange={() => edit({ app: { adamId, name }, page: chosen ? draft.page : null })}
          />
        );
      }}
    />
  );
}
