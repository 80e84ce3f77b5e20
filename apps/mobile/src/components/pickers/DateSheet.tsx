import { addDays, getMonth } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';

import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { Chip, ChipGroup } from '../basics/Chip';
import { BottomSheet, type SheetProps } from '../overlays/BottomSheet';
import { MonthCalendar } from './MonthCalendar';

interface DateChoiceProps {
  value: string;
  onChange: (date: string) => void;
}

function DateChoices({ value, onChange }: DateChoiceProps): ReactElement {
  const today = useToday();
  const { formatRelativeDate } = useFormatters();
  const [month, setMonth] = useState(getMonth(value));
  return (
    <>
      <ChipGroup>
        {[today, addDays(today, -1)].map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipGroup>
      <MonthCalendar month={month} onMonthChange={setMonth} selectedDates={[value]} onDayPress={onChange} />
    </>
  );
}

/** Picks a date up to today, and closes. */
export function DateSheet({
  value,
  onChange,
  ...sheetProps
}: DateChoiceProps & SheetProps & { title: string }): ReactElement {
  const selectDate = (date: string): void => {
    onChange(date);
    sheetProps.onClose();
  };
  return (
    <BottomSheet {...sheetProps}>
      <DateChoices value={value} onChange={selectDate} />
    </BottomSheet>
  );
}
