import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SegmentField } from '../../components/forms/ChoiceFields';
import type { FieldProps } from '../../components/forms/useAppForm';
import { useSession } from '../../hooks/data/useSession';

const REGIONAL_CURRENCIES = ['UZS', 'USD', 'RUB', 'KZT', 'KGS', 'TJS'];

export function CurrencyField<Values extends FieldValues, Fields>(
  props: FieldProps<Values, Fields>,
): ReactElement {
  const currencies = new Set([...REGIONAL_CURRENCIES, useSession().business.currency]);
  return <SegmentField {...props} options={[...currencies].map((code) => ({ value: code, label: code }))} />;
}
