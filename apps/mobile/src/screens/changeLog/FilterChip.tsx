import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/basics/Chip';

interface FilterChipProps {
  label: string;
  /** Shown in place of `label` while the filter is set. */
  selectedLabel: string | undefined;
  onPress: () => void;
}

export function FilterChip({ label, selectedLabel, onPress }: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      role="button"
      trailingIcon="chevron-down"
      label={selectedLabel ?? label}
      aria-label={`${label}: ${selectedLabel ?? t('common.all')}`}
      isSelected={selectedLabel !== undefined}
      onPress={onPress}
    />
  );
}
