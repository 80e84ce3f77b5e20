import { getAllowedUnits, type Unit } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { NumberField } from '../forms/NumberField';
import { UnitSelect } from './UnitSelect';
import { useChosenProduct } from './useChosenProduct';
import { discardTypedTonnes, getProductValues, setProductValues, type WorkFormProps } from './workForm';

interface QuantityFieldProps extends WorkFormProps {
  label?: string;
  hint?: string;
}

/** The entry's quantity. Its unit can be changed where the product has more than one. */
export function QuantityField({ form, data, label, hint }: QuantityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormatters();
  const chosen = useChosenProduct(form);
  const units = chosen ? getAllowedUnits(chosen.factors) : [];

  const selectUnit = (unit: Unit): void =>
    setProductValues(form, { ...getProductValues(chosen?.product, data.entry), unit });

  return (
    <NumberField
      control={form.control}
      name="qty"
      label={label ?? t('terms.fields.quantity')}
      hint={hint}
      inputMode={chosen?.unit === 'bag' ? 'numeric' : 'decimal'}
      suffix={chosen && units.length === 1 ? getUnitSymbol(chosen.unit) : undefined}
      trailingButton={
        chosen && units.length > 1 && <UnitSelect units={units} value={chosen.unit} onChange={selectUnit} />
      }
      onChangeText={() => discardTypedTonnes(form)}
    />
  );
}
