import { hasGrant, parseCustomerFields, type Customer, type CustomerFields } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { NoteField } from '../../components/forms/NoteField';
import { SignedMoneyField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { RecordFormLoader, type RecordFormData } from '../../components/records/RecordFormLoader';
import { buildRecordWrite } from '../../hooks/data/formWrites';
import { useCustomer } from '../../hooks/data/useCustomers';
import { useRecordUsage } from '../../hooks/data/useRecordUsage';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { CustomerNameField } from './CustomerNameField';

function CustomerForm({ data }: { data: RecordFormData<Customer> }): ReactElement {
  const { record: customer, initialName, title } = data;
  const { t } = useTranslation();
  const { member } = useSession();
  const { formatNumberInput } = useFormatters();
  const saveWrites = useSaveWrites();
  const isOpeningLocked = useRecordUsage('customer', customer?.id).data?.hasClosedEntries;
  const form = useAppForm(
    {
      name: customer?.name ?? initialName,
      phoneNumber: customer?.phoneNumber ?? '',
      openingDebt: formatNumberInput(customer?.openingDebt || null),
      note: customer?.note ?? '',
      active: customer?.active ?? true,
    },
    parseCustomerFields,
  );
  const { control } = form;

  const saveCustomer = async (fields: CustomerFields): Promise<void> => {
    await saveWrites([buildRecordWrite('customer', data, fields)]);
  };

  return (
    <FormScreen form={form} title={title} onSubmit={saveCustomer}>
      <CustomerNameField
        customerId={data.id}
        control={control}
        name="name"
        label={t('customers.name')}
        autoFocus={!customer}
      />
      <TextField
        control={control}
        name="phoneNumber"
        label={t('customers.phoneNumber')}
        icon="call-outline"
        inputMode="tel"
      />
      {hasGrant(member, 'enterprise', customer ? 'edit' : 'create') && (
        <SignedMoneyField
          control={control}
          name="openingDebt"
          label={t('customers.openingDebt')}
          hint={t(isOpeningLocked ? 'records.openingLocked' : 'customers.openingDebtHint')}
          placeholder="0"
          editable={!isOpeningLocked}
        />
      )}
      <NoteField control={control} name="note" />
    </FormScreen>
  );
}

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactElement {
  return (
    <RecordFormLoader entity="customer" params={route.params} query={useCustomer(route.params?.id)}>
      {(data) => <CustomerForm data={data} />}
    </RecordFormLoader>
  );
}
