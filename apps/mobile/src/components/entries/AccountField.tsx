import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '../../hooks/data/useAccounts';
import { useFormatters } from '../../hooks/useFormatters';
import { RecentChipsField } from '../forms/OptionFields';
import type { FieldProps } from '../forms/useAppForm';
import { ACCOUNT_TYPE_ICONS } from '../records/appearance';
import { getSelectableRecords } from '../records/selectableRecords';

/** Chooses a cash or bank account, and shows its balance to members who may see it. */
export function AccountField<Values extends FieldValues, Fields>(
  props: FieldProps<Values, Fields>,
): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const accountId: string | null = useWatch({ control: props.control, name: props.name });

  const options = getSelectableRecords(useAccounts().data, [accountId]).map(
    ({ id, name, type, balance }) => ({
      ...ACCOUNT_TYPE_ICONS[type],
      value: id,
      label: name,
      caption: balance === null ? undefined : t('entries.accountBalance', { amount: formatAmount(balance) }),
    }),
  );

  return (
    <RecentChipsField
      entity="account"
      options={options}
      hint={options.find(({ value }) => value === accountId)?.caption}
      {...props}
    />
  );
}
