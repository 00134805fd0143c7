import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckRow } from '@/components/inputs/CheckRow';
import { AppText } from '@/components/layout/AppText';
import { Card } from '@/components/layout/Card';
import { catalogApi, ofApp } from '@/features/wizard/application/catalog.api';

import { CatalogWait, KEEP_FRESH } from './CatalogWait';
import type { StepProps } from './stepProps';

export function CreativeStep({ org, draft, edit }: StepProps): ReactElement {
  const query = catalogApi.useProductPagesQuery(ofApp(org.orgId, draft), KEEP_FRESH);
  const pages = query.currentData;
  return (
    <>
      <Card>
        <View role="radiogroup" aria-label="Product page">
          <CheckRow
            role="radio"
            label="Default product page"
            detail="The app’s main page in the App Store"
            checked={draft.page === null}
            onChange={() => edit({ page: null })}
          />
          {pages?.map((page) => (
            <CheckRow
              key={page.id}
              role="radio"
              label={page.name}
              detail="Custom product page"
              checked={draft.page?.id === page.id}
              onChange={() => edit({ page })}
            />
          ))}
        </View>
      </Card>
      {!pages && <CatalogWait what="custom pages" query={query} />}
      {pages?.length === 0 && (
        <AppText muted variant="detail">
          This app has no custom product pages. You can make them in App Store Connect.
        </AppText>
      )}
    </>
  );
}
