import { useState, type ReactElement } from 'react';

import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { AppText } from '@/components/layout/AppText';
import { Card } from '@/components/layout/Card';
import { MOST_KEYWORDS } from '@/features/wizard/domain/keywordRows.rules';

import { KeywordRowFields } from './KeywordRowFields';
import { PasteListSheet } from './PasteListSheet';
import type { StepProps } from './stepProps';
import { useKeywordRows } from './useKeywordRows';

export function KeywordsStep({
  org,
  draft,
  check,
  problems,
  remainder,
  faultRef,
  edit,
}: StepProps): ReactElement {
  const { actions, currentId } = useKeywordRows(org.orgId);
  const [pasting, setPasting] = useState(false);
  const manual = draft.bidStrategy === 'MANUAL';
  const readings = new Map(check.rows.map((reading) => [reading.row.id, reading]));
  const firstFaulty = check.rows.find(({ text, bid }) => text.problem ?? bid.problem)?.row;
  const groupMade = remainder?.firstStep === 'keywords';

  return (
    <>
      {draft.keywords.map((row, index) => {
        const reading = readings.get(row.id);
        // Half a word can look like a duplicate, and half an amount like zero.
        const halfTyped = row.id === currentId && !row.text.includes('\n') && !problems.keywords;
        return (
          <KeywordRowFields
            key={row.id}
            ref={row === firstFaulty ? faultRef : undefined}
            row={row}
            number={index + 1}
            currency={manual ? org.currency : undefined}
            textProblem={halfTyped ? undefined : reading?.text.problem}
            bidProblem={problems.keywords ? reading?.bid.problem : undefined}
            current={row.id === currentId}
            actions={actions}
          />
        );
      })}
      <ButtonRow>
        <Button compact variant="secondary" icon="add" label="Add keyword" onPress={actions.add} />
        <Button
          compact
          variant="secondary"
          icon="clipboard-outline"
          label="Paste a list"
          onPress={() => setPasting(true)}
        />
      </ButtonRow>
      <AppText muted variant="detail">
        {check.rows.length} of {MOST_KEYWORDS} keywords.{' '}
        {manual
          ? 'One with no bid of its own uses the default bid.'
          : 'They are optional, since Apple finds searches by itself.'}
      </AppText>
      {manual && !groupMade && (
        <Card>
          <SwitchRow
            label="Search Match"
            detail="Lets Apple match the ad to searches by itself. Apple advises using it without keywords."
            value={draft.searchMatch}
            onChange={(searchMatch) => edit({ searchMatch })}
          />
        </Card>
      )}
      {pasting && <PasteListSheet org={org} draft={draft} edit={edit} onClose={() => setPasting(false)} />}
    </>
  );
}
