import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/feedback/Badge';
import { Button } from '@/components/inputs/Button';
import { dotted } from '@/core/text/words';
import type { ReportRow } from '@/features/ads/domain/report.types';
import { useGate } from '@/features/changes/application/useGate';
import type { Mark } from '@/features/changes/domain/mark.rules';
import { useTermMarks } from '@/features/tuning/application/useTermMarks';
import type { Term } from '@/features/tuning/domain/term.types';
import { space } from '@/theme/scales';

import { AddKeywordSheet } from './AddKeywordSheet';
import { AddNegativeSheet } from './AddNegativeSheet';

/** It holds its own term, because the list can hand this row to another while the sheet is open. */
type OpenSheet =
  { kind: 'addKeyword'; term: Term; wasKeyword: boolean } | { kind: 'addNegative'; term: Term };

/** A search term's marks and its two actions. The low-volume terms have no text, and so get neither. */
export function TermActions({ campaignId, row }: { campaignId: number; row: ReportRow }): ReactElement {
  const [open, setOpen] = useState<OpenSheet>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      {row.name !== null && (
        <TermControls term={{ campaignId, adGroupId: row.adGroupId, text: row.name }} onOpen={setOpen} />
      )}
      {open?.kind === 'addKeyword' && (
        <AddKeywordSheet term={open.term} wasKeyword={open.wasKeyword} onClose={close} />
      )}
      {open?.kind === 'addNegative' && (
        <AddNegativeSheet title="Exclude search term" level="campaign" term={open.term} onClose={close} />
      )}
    </>
  );
}

function OpenChange({ what, mark: { label, busy } }: { what: string; mark: Mark }): ReactElement {
  return <Badge busy={busy} tone={busy ? 'info' : 'warning'} label={dotted(what, label)} />;
}

function TermControls({ term, onOpen }: { term: Term; onOpen: (sheet: OpenSheet) => void }): ReactElement {
  const { isKeyword, isExcluded, adding, excluding } = useTermMarks(term);
  const add = useGate('addKeyword', () => onOpen({ kind: 'addKeyword', term, wasKeyword: isKeyword }));
  const exclude = useGate('addNegative', () => onOpen({ kind: 'addNegative', term }));
  const look = { compact: true, variant: 'secondary', hint: term.text, style: styles.button } as const;
  return (
    <View style={styles.controls}>
      {(isKeyword || isExcluded || adding || excluding) && (
        <View style={styles.row}>
          {isKeyword && <Badge tone="info" label="Already a keyword" />}
          {isExcluded && <Badge tone="neutral" label="Already excluded" />}
          {adding && <OpenChange what="New keyword" mark={adding} />}
          {excluding && <OpenChange what="Exclusion" mark={excluding} />}
        </View>
      )}
      <View style={styles.row}>
        <Button icon="add" label="Add as keyword" {...look} {...add} />
        <Button icon="ban-outline" label="Exclude" {...look} {...exclude} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
