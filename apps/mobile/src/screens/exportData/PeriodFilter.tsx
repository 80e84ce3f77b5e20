import { getMonthToDateRange, getPreviousMonthRange, type DateRange } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangePicker } from '../../components/pickers/DateRangePicker';
import { useToday } from '../../hooks/data/useToday';
import { ChipChoice } from './ChipChoice';

interface PeriodFilterProps {
  /** `null` means all time. */
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

export function PeriodFilter({ range, onChange }: PeriodFilterProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const presets = [
    { label: t('exportData.period.thisMonth'), value: getMonthToDateRange(today) },
    { label: t('exportData.period.lastMonth'), value: getPreviousMonthRange(today) },
    { label: t('exportData.period.allTime'), value: null },
  ];
  const selectedPreset = presets.find(
    ({ value }) => value?.fromDate === range?.fromDate && value?.toDate === range?.toDate,
  );

  return (
    <>
      <ChipChoice
        label={t('terms.entities.period')}
        options={presets}
        value={selectedPreset?.value}
        onChange={onChange}
      />
      {range && <DateRangePicker range={range} onChange={onChange} />}
    </>
  );
}
