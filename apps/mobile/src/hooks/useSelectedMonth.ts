import { getMonth } from '@toshdaftar/domain';
import { useState } from 'react';

import { useToday } from './data/useToday';

type MonthSelection = [month: string, setMonth: (month: string) => void, showCurrentMonth: () => void];

/** A screen's month filter. Until the user picks another month, it follows the calendar. */
export function useSelectedMonth(initialMonth?: string): MonthSelection {
  const currentMonth = getMonth(useToday());
  const [pickedMonth, setPickedMonth] = useState(initialMonth);
  const setMonth = (month: string): void => setPickedMonth(month === currentMonth ? undefined : month);
  return [pickedMonth ?? currentMonth, setMonth, () => setMonth(currentMonth)];
}
