// A sheet for choosing one or several options, with search once the list is long.
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { matchesQuery } from '../../helpers/textSearch';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../inputs/SearchField';
import { ModalSheet } from './ModalSheet';
import { OptionRow, type Option } from './OptionRow';

export type { Option };

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  /** The options that show a check mark. */
  selectedValues: readonly (Value | null | undefined)[];
  /** Called with the pressed option; with `isMultiple` the caller toggles it. */
  onSelect: (value: Value) => void;
  /** Keeps the sheet open until Done is pressed. A single choice closes it. */
  isMultiple?: boolean;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  isVisible: boolean;
  title: string;
  /** Replaces the list while `options` are loading or have failed to load. */
  placeholder?: ReactNode;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | null>({
  isVisible,
  title,
  placeholder,
  onClose,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const isSearchable = listProps.options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  const handleSelect = (value: Value) => {
    // Closing first lets onSelect open the next sheet through the same state.
    if (!listProps.isMultiple) {
      onClose();
    }
    onSelect(value);
  };

  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      isScrollable={false}
      isFullHeight={isSearchable}
      footer={
        listProps.isMultiple && (
          <Button label={t('common.done')} onPress={onClose} />
        )
      }
    >
      {placeholder || (
        <OptionList
          {...listProps}
          isSearchable={isSearchable}
          onSelect={handleSelect}
        />
      )}
    </ModalSheet>
  );
}

// Mounted only while the sheet is open, so that each opening starts with an empty query.
function OptionList<Value extends string | number | null>({
  options,
  selectedValues,
  onSelect,
  isMultiple,
  emptyMessage,
  isSearchable,
}: OptionListProps<Value> & { isSearchable: boolean }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, subtitle = '' }) =>
    matchesQuery(`${label} ${subtitle}`, query),
  );

  return (
    <>
      {isSearchable && <SearchField value={query} onChangeText={setQuery} />}
      {/* Unlike FlashList, FlatList takes the height of a short list. */}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('common.noResults')}
            body={
              options.length === 0 ? emptyMessage : t('common.noResultsHint')
            }
            isCompact
          />
        }
        renderItem={({ item: option }) => (
          <OptionRow
            option={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onSelect(option.value)}
          />
        )}
      />
    </>
  );
}
