import { addDays, addMonths, getMonth, getMonthRange, listDates, type DateRange } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { Chip, ChipScroller } from '../../components/basics/Chip';
import type { Option } from '../../components/basics/SegmentedControl';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { MonthCalendar } from '../../components/pickers/MonthCalendar';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import type { Formatters } from '../../i18n/formatters';
import { FilterChip } from './FilterChip';

interface DateFilterProps {
  /** `undefined` means all dates. */
  value: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
}

function formatRange({ fromDate, toDate }: DateRange, { formatShortDate }: Formatters): string {
  return [...new Set([fromDate, toDate])].map(formatShortDate).join(' – ');
}

function useQuickRanges(): Option<DateRange | undefined>[] {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatters();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const month = getMonth(today);
  const previousMonth = addMonths(month, -1);
  return [
    { label: t('common.all'), value: undefined },
    { label: t('common.today'), value: { fromDate: today, toDate: today } },
    { label: t('common.yesterday'), value: { fromDate: yesterday, toDate: yesterday } },
    { label: formatMonthName(month), value: { ...getMonthRange(month), toDate: today } },
    { label: formatMonthName(previousMonth), value: getMonthRange(previousMonth) },
  ];
}

/** A tap on a second day completes a range. Any other tap starts a new one. */
function extendRange(range: DateRange | undefined, date: string): DateRange {
  if (!range || range.fromDate !== range.toDate) return { fromDate: date, toDate: date };
  return date < range.fromDate ? { ...range, fromDate: date } : { ...range, toDate: date };
}

function RangeCalendar({ value, onChange }: DateFilterProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(value?.toDate ?? today));
  const selectedDates = listDates(getMonthRange(month)).filter(
    (date) => value && date >= value.fromDate && date <= value.toDate,
  );
  return (
    <MonthCalendar
      month={month}
      onMonthChange={setMonth}
      selectedDates={selectedDates}
      onDayPress={(date) => onChange(extendRange(value, date))}
    />
  );
}

/** A chip that shows the chosen dates and opens quick ranges and a calendar. */
export function DateFilterChip({ value, onChange }: DateFilterProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const quickRanges = useQuickRanges();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const [draftRange, setDraftRange] = useState(value);
  const label = t('changeLog.filters.dates');

  const startDraft = (): void => {
    setDraftRange(value);
    openSheet();
  };

  const applyRange = (range: DateRange | undefined): void => {
    onChange(range);
    closeSheet();
  };

  const applyLabel = draftRange
    ? t('changeLog.showDates', { dates: formatRange(draftRange, formatters) })
    : t('changeLog.chooseDates');

  return (
    <>
      <FilterChip
        label={label}
        selectedLabel={value && formatRange(value, formatters)}
        onPress={startDraft}
      />
      <BottomSheet
        {...sheetProps}
        title={label}
        footer={<Button label={applyLabel} isDisabled={!draftRange} onPress={() => applyRange(draftRange)} />}
      >
        <ChipScroller background="barBackground">
          {quickRanges.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={
                option.value?.fromDate === draftRange?.fromDate && option.value?.toDate === draftRange?.toDate
              }
              onPress={() => applyRange(option.value)}
            />
          ))}
        </ChipScroller>
        <RangeCalendar value={draftRange} onChange={setDraftRange} />
      </BottomSheet>
    </>
  );
}
