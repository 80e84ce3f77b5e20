import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/basics/SegmentedControl';
import { CheckRow } from '../../components/lists/CheckRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useSheet } from '../../hooks/useSheet';
import { FilterChip } from './FilterChip';

interface ChoiceFilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** `undefined` means all. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that shows one filter's choice and opens its options. */
export function ChoiceFilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceFilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const selectValue = (newValue: Value | undefined): void => {
    onChange(newValue);
    closeSheet();
  };

  return (
    <>
      <FilterChip label={label} selectedLabel={selectedLabel} onPress={openSheet} />
      <BottomSheet {...sheetProps} title={label}>
        <RowGroup>
          {[{ value: undefined, label: t('common.all') }, ...options].map((option) => (
            <CheckRow
              key={option.value ?? 'all'}
              role="radio"
              title={option.label}
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
