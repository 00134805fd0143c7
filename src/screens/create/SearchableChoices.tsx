import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/inputs/SearchField';
import { Card } from '@/components/layout/Card';
import { findByName, type Findable } from '@/features/wizard/domain/search.rules';

interface SearchableChoicesProps<Choice> {
  /** What is listed, such as "apps". */
  what: string;
  choices: readonly Choice[];
  /** Holds for a choice that follows the matches whatever the search. */
  isPinned?: (choice: Choice) => boolean;
  renderChoice: (choice: Choice) => ReactNode;
}

export function SearchableChoices<Choice extends Findable>({
  what,
  choices,
  isPinned,
  renderChoice,
}: SearchableChoicesProps<Choice>): ReactElement {
  const [search, setSearch] = useState('');
  const found = findByName(choices, search);
  const pinned = choices.filter((choice) => isPinned?.(choice) && !found.includes(choice));
  return (
    <>
      <SearchField label={`Search ${what}`} value={search} onChangeText={setSearch} />
      {found.length > 0 ? (
        <Card>
          <View>{found.map(renderChoice)}</View>
        </Card>
      ) : (
        <EmptyState
          icon="search-outline"
          title={`No ${what} match`}
          detail="Check the spelling, or clear the search."
        />
      )}
      {pinned.length > 0 && (
        <Card>
          <View>{pinned.map(renderChoice)}</View>
        </Card>
      )}
    </>
  );
}
