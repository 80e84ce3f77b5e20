import { MAX_AMOUNT, parseNumberText } from '@toshdaftar/domain';
import { useWatch, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './useAppForm';

/**
 * Follows a number field for a live total. Returns `null` while its text is blank, unreadable or has more
 * than `decimalCount` decimals. Use it in a small component: that component renders on every keystroke.
 */
export function useTypedNumber<Values extends FieldValues, Fields>(
  field: Pick<FieldProps<Values, Fields>, 'control' | 'name'>,
  decimalCount: number,
): number | null {
  const typedNumber = parseNumberText(useWatch({ control: field.control, name: field.name }));
  if (!typedNumber || typedNumber.decimalCount > decimalCount) return null;
  return Math.abs(typedNumber.value) <= MAX_AMOUNT ? typedNumber.value : null;
}
