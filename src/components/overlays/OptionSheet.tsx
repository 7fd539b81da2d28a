import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeSearchText, searchRecords } from '../../domain/search';
import { useLocale } from '../../locales/LocaleProvider';
import { Icon } from '../Icon';
import { Fill, Row } from '../layout/Stack';
import { NoMatchesMessage } from '../layout/StateMessage';
import { VirtualList } from '../lists/VirtualList';
import type { Option } from '../Option';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

interface OptionSheetProps<T> {
  title: string;
  options: readonly Option<T>[];
  value?: T;
  onSelect: (value: T) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

interface SearchableOptionsProps<T> {
  options: readonly Option<T>[];
  renderOption: (option: Option<T>) => ReactElement;
}

function SearchableOptions<T>({ options, renderOption }: SearchableOptionsProps<T>): ReactElement {
  const { getText } = useLocale();
  const [query, setQuery] = useState('');
  const searchableOptions = useMemo(
    () => options.map((option) => ({ ...option, searchText: normalizeSearchText(option.label) })),
    [options],
  );

  return (
    <>
      <SearchField placeholder={getText('common.search')} value={query} onChange={setQuery} />
      <VirtualList
        data={searchRecords(searchableOptions, query)}
        filterKey={query}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={NoMatchesMessage}
      />
    </>
  );
}

/** Picks one of any number of options. A long list gets a search field. */
export function OptionSheet<T>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<T>): ReactElement {
  function renderOption(option: Option<T>): ReactElement {
    const isSelected = option.value === value;
    const selectOption = (): void => {
      onClose();
      onSelect(option.value);
    };
    return (
      <Touchable role="radio" aria-checked={isSelected} onPress={selectOption}>
        <Row gap={12} style={styles.option}>
          <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />
          <Fill>
            <Text variant="item" weight={isSelected ? 'bold' : 'medium'}>
              {option.label}
            </Text>
          </Fill>
        </Row>
      </Touchable>
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>
          {options.map((option) => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} hasList>
      <SearchableOptions options={options} renderOption={renderOption} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: 13 } });
