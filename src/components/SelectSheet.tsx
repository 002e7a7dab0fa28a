import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/themes';
import { matchesSearch } from '@/utils/search';

import { BottomSheet } from './BottomSheet';
import { EmptyState } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { RowGroupItem } from './RowGroupItem';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface SelectSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
}

/** A single choice. A long list is virtualized and gets a search field. */
export function SelectSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  const renderOption = (option: SelectOption<Value>): ReactElement => (
    <ListRow
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      trailing={option.value === value ? <Icon name="check-circle" color="primary" /> : null}
      onPress={() => {
        onSelect(option.value);
        sheetProps.onClose();
      }}
    />
  );

  return (
    <BottomSheet {...sheetProps} height={isSearchable ? 'full' : 'content'}>
      {isSearchable ? (
        <SearchableOptions options={options} value={value} renderOption={renderOption} />
      ) : (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      )}
    </BottomSheet>
  );
}

interface SearchableOptionsProps<Value> extends Pick<SelectSheetProps<Value>, 'options' | 'value'> {
  renderOption: (option: SelectOption<Value>) => ReactElement;
}

function SearchableOptions<Value>({
  options,
  value,
  renderOption,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  // The current choice comes first, where it is visible without scrolling.
  const matches = [
    ...options.filter((option) => option.value === value),
    ...options.filter((option) => option.value !== value),
  ].filter((option) =>
    matchesSearch([option.label, option.description, option.value].join(' '), query),
  );

  return (
    <>
      <SearchField label={t('components.search')} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: SelectOption<Value>) => String(option.value)}
        renderItem={({ item, index }: ListRenderItemInfo<SelectOption<Value>>) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </RowGroupItem>
        )}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('components.noMatches')} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}
