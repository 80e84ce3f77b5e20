import { addMonths, getMonth, MIN_DATE } from '@toshdaftar/domain';
import type { ReactElement } from 'react';

import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { PeriodStepper } from './PeriodStepper';

export interface MonthStepperProps {
  month: string;
  onMonthChange: (month: string) => void;
}

/** Steps through the months up to the current one. */
export function MonthStepper({ month, onMonthChange }: MonthStepperProps): ReactElement {
  const today = useToday();
  const { formatMonth } = useFormatters();
  return (
    <PeriodStepper
      label={formatMonth(month)}
      hasPrevious={month > getMonth(MIN_DATE)}
      hasNext={month < getMonth(today)}
      onStep={(direction) => onMonthChange(addMonths(month, direction))}
    />
  );
}
