import { addMonths, getMonth, getMonthRange, moveRangeEnd, type DateRange } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/forms/Field';
import { SelectBox } from '../../components/forms/InputBox';
import { Columns } from '../../components/layout/Columns';
import { DateSheet } from '../../components/pickers/DateSheet';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { ChipChoice } from './ChipChoice';

interface RangeEndProps {
  range: DateRange;
  end: keyof DateRange;
  onChange: (range: DateRange) => void;
}

function RangeEnd({ range, end, onChange }: RangeEndProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
  const label = t(`exportData.period.${end}`);
  return (
    <Field name={end} label={label}>
      <SelectBox label={label} value={formatDate(range[end])} onPress={openSheet} />
      <DateSheet
        {...sheetProps}
        title={label}
        value={range[end]}
        onChange={(date) => onChange(moveRangeEnd(range, end, date))}
      />
    </Field>
  );
}

export function getMonthToDateRange(today: string): DateRange {
  return { ...getMonthRange(getMonth(today)), toDate: today };
}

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
    { label: t('exportData.period.lastMonth'), value: getMonthRange(addMonths(getMonth(today), -1)) },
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
      {range && (
        <Columns>
          <RangeEnd range={range} end="fromDate" onChange={onChange} />
          <RangeEnd range={range} end="toDate" onChange={onChange} />
        </Columns>
      )}
    </>
  );
}
