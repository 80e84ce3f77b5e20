import { getMonth } from '@toshdaftar/domain';
import { useState } from 'react';

import { useToday } from './data/useToday';

/** A screen's month filter. Until the user picks another month, it follows the calendar. */
export function useSelectedMonth(initialMonth?: string): [month: string, setMonth: (month: string) => void] {
  const currentMonth = getMonth(useToday());
  const [pickedMonth, setPickedMonth] = useState(initialMonth);
  return [pickedMonth ?? currentMonth, (month) => setPickedMonth(month === currentMonth ? undefined : month)];
}
