import { createContext, type PropsWithChildren, startTransition, use, useState } from 'react';

import { SearchField } from './SearchField';

const Search = createContext('');
const SetSearch = createContext<(search: string) => void>(() => undefined);

/** Carries a search from its field to its list, without drawing the screen between them. */
export function SearchScope({ children }: PropsWithChildren) {
  const [search, setSearch] = useState('');

  return (
    <SetSearch value={setSearch}>
      <Search value={search}>{children}</Search>
    </SetSearch>
  );
}

/** A keystroke draws only the field. The list follows, and gives way to the next keystroke. */
export function ScopeSearchField({ label }: { label: string }) {
  const setSearch = use(SetSearch);
  const [typed, setTyped] = useState('');

  function type(text: string) {
    setTyped(text);
    startTransition(() => setSearch(text.trim()));
  }

  return <SearchField label={label} value={typed} onChangeText={type} />;
}

export const useSearch = () => use(Search);
