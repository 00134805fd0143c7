import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { CheckRow } from '@/components/inputs/CheckRow';
import { Field } from '@/components/inputs/Field';
import { AppText } from '@/components/layout/AppText';
import { countryAliases, countryName, FRANCE } from '@/features/ads/domain/countries.rules';
import { catalogApi, ofApp } from '@/features/wizard/application/catalog.api';
import { useLook, type Look } from '@/theme/look';

import { CatalogWait, KEEP_FRESH } from './CatalogWait';
import { SearchableChoices } from './SearchableChoices';
import type { StepProps } from './stepProps';

const FRANCE_QUESTION = 'Is the advertiser a French business?';
const NOTES: Partial<Record<string, string>> = { CN: 'Apple must approve your documents first' };

function FranceQuestion({ draft, edit }: Pick<StepProps, 'draft' | 'edit'>): ReactElement {
  return (
    <View role="radiogroup" aria-label={FRANCE_QUESTION} style={useLook(questionLook).question}>
      <Field
        label={FRANCE_QUESTION}
        hint="This is a legal statement, which Apple needs under France’s Sapin law."
      >
        {[true, false].map((frenchBusiness) => (
          <CheckRow
            key={String(frenchBusiness)}
            role="radio"
            label={frenchBusiness ? 'Yes' : 'No'}
            checked={draft.frenchBusiness === frenchBusiness}
            onChange={() => edit({ frenchBusiness })}
          />
        ))}
      </Field>
    </View>
  );
}

export function CountriesStep({ org, draft, edit }: StepProps): ReactElement {
  const query = catalogApi.useEligibleCountriesQuery(ofApp(org.orgId, draft), KEEP_FRESH);
  const eligible = query.currentData;
  if (!eligible) return <CatalogWait what="countries" query={query} />;
  if (eligible.length === 0) {
    return (
      <EmptyState
        icon="globe-outline"
        title="No eligible countries"
        detail="Apple does not let this app advertise in search results anywhere. Go back and choose another."
      />
    );
  }

  const chosen = draft.countries;
  const choices = [...new Set([...eligible, ...chosen])].map((code) => ({
    code,
    name: countryName(code),
    aliases: countryAliases(code),
  }));
  const hasQuestion = (code: string): boolean => code === FRANCE && chosen.includes(code);
  const tick = (code: string, ticked: boolean): void =>
    edit({ countries: ticked ? [...chosen, code] : chosen.filter((other) => other !== code) });

  return (
    <>
      <AppText variant="control" numberOfLines={1}>
        {chosen.length > 0
          ? `${chosen.length} chosen: ${chosen.map(countryName).join(', ')}`
          : 'None chosen yet'}
      </AppText>
      <SearchableChoices
        what="countries"
        choices={choices}
        isPinned={({ code }) => hasQuestion(code)}
        renderChoice={({ code, name }) => (
          <Fragment key={code}>
            <CheckRow
              label={name}
              detail={eligible.includes(code) ? NOTES[code] : 'Not available for this app'}
              checked={chosen.includes(code)}
              onChange={(ticked) => tick(code, ticked)}
            />
            {hasQuestion(code) && <FranceQuestion draft={draft} edit={edit} />}
          </Fragment>
        )}
      />
    </>
  );
}

const questionLook = ({ palette, radius, space }: Look) =>
  StyleSheet.create({
    question: { padding: space.md, borderRadius: radius.icon, backgroundColor: palette.well },
  });
