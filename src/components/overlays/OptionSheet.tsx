import { type ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '../lists/OptionRow';
import { SearchableOptions } from '../lists/SearchableOptions';
import type { Option } from '../Option';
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

/** Picks one of any number of options. A long list gets a search field. */
export function OptionSheet<T>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<T>): ReactElement {
  function renderOption(option: Option<T>): ReactElement {
    const selectOption = (): void => {
      onClose();
      onSelect(option.value);
    };
    return (
      <OptionRow
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={selectOption}
      />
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
