import { type ReactElement, useState } from 'react';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useLocale } from '../../locales/LocaleProvider';
import { NoMatchesMessage } from '../layout/StateMessage';
import type { Option } from '../Option';
import { SearchField } from '../SearchField';
import { VirtualList } from './VirtualList';

interface SearchableOptionsProps<T> {
  options: readonly Option<T>[];
  renderOption: (option: Option<T>) => ReactElement;
}

const getLabel = ({ label }: Option<unknown>): string => label;

export function SearchableOptions<T>({ options, renderOption }: SearchableOptionsProps<T>): ReactElement {
  const { getText } = useLocale();
  const [query, setQuery] = useState('');
  const matches = useSearchResults(options, getLabel, query);

  return (
    <>
      <SearchField placeholder={getText('common.search')} value={query} onChange={setQuery} />
      <VirtualList
        data={matches}
        filterKey={query}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={NoMatchesMessage}
      />
    </>
  );
}
