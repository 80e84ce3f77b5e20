import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCustomers, type CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useFormatters } from '../../hooks/useFormatters';
import { Chip, ChipScroller } from '../basics/Chip';
import { useChoice } from '../forms/ChoiceFields';
import { LookupField, type OptionFieldProps } from '../forms/OptionFields';
import { Stack } from '../layout/Stack';
import type { PickerOption } from '../pickers/OptionSheet';
import { getSelectableRecords } from '../records/selectableRecords';

const CHIP_COUNT = 5;

interface CustomerFieldProps<Values extends FieldValues, Fields> extends Omit<
  OptionFieldProps<Values, Fields>,
  'options' | 'entity'
> {
  /** The first few are offered as chips until a customer is chosen. */
  suggestedIds?: readonly (string | null)[];
  /** The label of an option that means "no customer". Without it there is no such option. */
  noneLabel?: string;
}

/** Chooses a customer, and shows what they owe. */
export function CustomerField<Values extends FieldValues, Fields>(
  props: CustomerFieldProps<Values, Fields>,
): ReactElement {
  const { suggestedIds = [], noneLabel, ...fieldProps } = props;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { value: customerId, selectValue } = useChoice(props);
  const customers = getSelectableRecords(useCustomers().data, [customerId]);

  const describeDebt = ({ debt }: CustomerWithDebt): string | undefined => {
    if (debt === 0) return undefined;
    return t(debt > 0 ? 'entries.customerOwes' : 'entries.customerAdvance', {
      amount: formatAmount(Math.abs(debt)),
    });
  };
  const options: PickerOption[] = [
    ...(noneLabel === undefined ? [] : [{ value: null, label: noneLabel }]),
    ...customers.map((customer) => ({
      value: customer.id,
      label: customer.name,
      caption: describeDebt(customer),
    })),
  ];
  const suggestedCustomers = suggestedIds.flatMap((suggestedId) =>
    customers.filter(({ id }) => id === suggestedId),
  );
  const chipCustomers = [...new Set([...suggestedCustomers, ...customers])].slice(0, CHIP_COUNT);

  return (
    <Stack gap="sm">
      <LookupField
        {...fieldProps}
        entity="customer"
        icon="person-outline"
        placeholder={t('entries.chooseCustomer')}
        options={options}
      />
      {customerId === null && chipCustomers.length > 0 && (
        <ChipScroller>
          {chipCustomers.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => selectValue(id)} />
          ))}
        </ChipScroller>
      )}
    </Stack>
  );
}
