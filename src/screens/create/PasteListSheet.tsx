import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { Button } from '@/components/inputs/Button';
import { TextField } from '@/components/inputs/TextField';
import { Sheet } from '@/components/layout/Sheet';
import { SheetBody } from '@/components/layout/SheetBody';
import type { MatchType } from '@/features/ads/domain/object.types';
import { addPastedList } from '@/features/wizard/application/keywordRows.thunks';
import { MatchTypePicker } from '@/screens/tuning/pickers';

import type { StepProps } from './stepProps';
import { nameDuplicates } from './useKeywordRows';

const TITLE = 'Paste a list';
const MATCH_HINTS = {
  EXACT: 'Matches each keyword and its close variants.',
  BROAD: 'Also matches related searches. A keyword in [square brackets] stays Exact.',
};

type PasteListSheetProps = Pick<StepProps, 'org' | 'draft' | 'edit'> & { onClose: () => void };

export function PasteListSheet({ org, draft, edit, onClose }: PasteListSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [matchType, setMatchType] = useState<MatchType>('EXACT');
  const [problem, setProblem] = useState<string>();

  function type(pastedList: string): void {
    edit({ pastedList });
    setProblem(undefined);
  }

  function add(): void {
    const spread = dispatch(addPastedList(org.orgId, matchType));
    if (!spread.value) return setProblem(spread.problem);
    onClose();
    nameDuplicates(spread.value);
  }

  return (
    <Sheet label={TITLE} onClose={onClose}>
      <SheetBody
        icon="clipboard-outline"
        title={TITLE}
        onClose={onClose}
        footer={<Button label="Add keywords" onPress={add} />}
      >
        <TextField
          label="Keyword list"
          hint="One keyword a line, or separated by commas."
          error={problem}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.pastedList}
          onChangeText={type}
        />
        <MatchTypePicker hints={MATCH_HINTS} value={matchType} onChange={setMatchType} />
      </SheetBody>
    </Sheet>
  );
}
