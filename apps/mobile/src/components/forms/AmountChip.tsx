import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { Chip, ChipGroup } from '../basics/Chip';

interface AmountChipProps {
  label: string;
  amount: number;
  /** Receives `amount` as the text of a money field. */
  onSelect: (text: string) => void;
}

/** Offers a positive `amount` under a money field, so that it need not be typed. */
export function AmountChip({ label, amount, onSelect }: AmountChipProps): ReactElement | null {
  const { formatAmount, formatNumberInput } = useFormatters();
  if (amount <= 0) return null;
  return (
    <ChipGroup>
      <Chip
        hasAmount
        role="button"
        label={`${label}: ${formatAmount(amount)}`}
        onPress={() => onSelect(formatNumberInput(amount))}
      />
    </ChipGroup>
  );
}
