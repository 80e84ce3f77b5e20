import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { AccountField } from '../../components/entries/AccountField';
import { AmountTotal } from '../../components/entries/AmountTotal';
import { EntryFormLoader, type EntryFormData } from '../../components/entries/EntryFormLoader';
import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { useEntryForm } from '../../components/entries/useEntryForm';
import { MoneyField } from '../../components/forms/NumberField';
import { setFormValue } from '../../components/forms/useAppForm';
import { getSelectableRecords } from '../../components/records/selectableRecords';
import { useAccounts } from '../../hooks/data/useAccounts';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { OverdraftNotice } from './OverdraftNotice';

interface TransferFormProps {
  data: EntryFormData;
  initialToAccountId: string | undefined;
}

/** Keeps the side that is given, and fills the other with a different account, a recently used one first. */
function chooseAccounts(
  { data, initialToAccountId }: TransferFormProps,
  selectableIds: readonly string[],
): { accountId: string | null; toAccountId: string | null } {
  const { entry, defaultAccountId, recentEntries } = data;
  if (entry) return { accountId: entry.accountId, toAccountId: entry.toAccountId };

  const recentIds = recentEntries.flatMap(({ accountId, toAccountId }) =>
    selectableIds.filter((id) => id === accountId || id === toAccountId),
  );
  const findOtherId = (givenId: string | null): string | null =>
    [...recentIds, ...selectableIds].find((id) => id !== givenId) ?? null;

  return initialToAccountId === undefined
    ? { accountId: defaultAccountId, toAccountId: findOtherId(defaultAccountId) }
    : { accountId: findOtherId(initialToAccountId), toAccountId: initialToAccountId };
}

function TransferForm(props: TransferFormProps): ReactElement {
  const { id, entry, commonValues } = props.data;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const selectableIds = getSelectableRecords(useAccounts().data, []).map((account) => account.id);
  const form = useEntryForm({
    ...commonValues,
    ...chooseAccounts(props, selectableIds),
    amount: formatNumberInput(entry?.amount),
  });
  const { control } = form;
  const [accountId, toAccountId] = useWatch({ control, name: ['accountId', 'toAccountId'] });

  const swapAccounts = (): void => {
    setFormValue(form, 'accountId', toAccountId);
    setFormValue(form, 'toAccountId', accountId);
  };

  return (
    <EntryFormScreen
      form={form}
      data={props.data}
      title={t(entry ? 'terms.kinds.transfer' : 'enterprise.newTransfer')}
      total={<AmountTotal control={control} name="amount" />}
    >
      <MoneyField control={control} name="amount" label={t('terms.fields.amount')} autoFocus={!entry} />
      <OverdraftNotice control={control} name="amount" accountId={accountId} entryId={id} />
      <AccountField control={control} name="accountId" label={t('terms.fields.fromAccount')} />
      <AccountField control={control} name="toAccountId" label={t('terms.fields.toAccount')} />
      <Button
        isCompact
        variant="secondary"
        icon="swap-vertical"
        label={t('enterprise.swapAccounts')}
        onPress={swapAccounts}
      />
    </EntryFormScreen>
  );
}

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>): ReactElement {
  return (
    <EntryFormLoader kind="transfer" params={route.params}>
      {(data) => <TransferForm data={data} initialToAccountId={route.params?.toAccountId} />}
    </EntryFormLoader>
  );
}
