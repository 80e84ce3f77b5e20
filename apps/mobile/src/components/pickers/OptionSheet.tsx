import { FlashList } from '@shopify/flash-list';
import { matchesSearch } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../basics/Button';
import type { IconAppearance } from '../basics/IconTile';
import type { Option } from '../basics/SegmentedControl';
import { SearchInput } from '../forms/SearchInput';
import { CheckRow } from '../lists/CheckRow';
import { RowFrame } from '../lists/RowFrame';
import { BottomSheet, type SheetProps } from '../overlays/BottomSheet';
import { EmptyState, NoMatchState } from '../states/EmptyState';

/** An option whose value is `null` clears the choice. */
export interface PickerOption extends Option<string | null>, Partial<IconAppearance> {
  caption?: string;
}

export interface OptionCreation {
  label: string;
  /** Receives the search text, as the new record's name. */
  onCreate: (name: string) => void;
}

interface OptionListProps {
  options: readonly PickerOption[];
  value: string | null;
  onChange: (value: string | null) => void;
  creation?: OptionCreation;
  onClose: () => void;
}

function OptionList({ options, value, onChange, creation, onClose }: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label }) => matchesSearch(label, query));

  const selectOption = (option: PickerOption): void => {
    onChange(option.value);
    onClose();
  };
  const createOption = (): void => {
    onClose();
    creation?.onCreate(query.trim());
  };

  return (
    <>
      <SearchInput label={t('common.search')} value={query} onChange={setQuery} />
      <FlashList
        data={matches}
        keyExtractor={(option) => option.value ?? ''}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: option, index }) => (
          <RowFrame isFirst={index === 0} isLast={index === matches.length - 1}>
            <CheckRow
              role="radio"
              title={option.label}
              subtitle={option.caption}
              lineCount={2}
              icon={option.icon}
              tone={option.tone}
              isChecked={option.value === value}
              onPress={() => selectOption(option)}
            />
          </RowFrame>
        )}
        ListEmptyComponent={
          options.length > 0 ? (
            <NoMatchState onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="list-outline"
              title={t('common.noOptionsTitle')}
              message={t(creation ? 'common.noOptionsAdd' : 'common.noOptionsAskOwner')}
            />
          )
        }
      />
      {creation && <Button variant="secondary" icon="add" label={creation.label} onPress={createOption} />}
    </>
  );
}

/** A searchable list to pick one option from, which can also start creating a new one. */
export function OptionSheet({
  title,
  isOpen,
  ...listProps
}: OptionListProps & SheetProps & { title: string }): ReactElement {
  return (
    <BottomSheet title={title} sizing="fill" isOpen={isOpen} onClose={listProps.onClose}>
      <OptionList {...listProps} />
    </BottomSheet>
  );
}
