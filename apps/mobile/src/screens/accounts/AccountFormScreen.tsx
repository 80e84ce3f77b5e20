import {
  ACCOUNT_TYPES,
  parseAccountFields,
  type AccountFields,
  type AccountType,
  type VisibleAccount,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentField } from '../../components/forms/ChoiceFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { SignedMoneyField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { RecordFormLoader, type RecordFormData } from '../../components/records/RecordFormLoader';
import { buildRecordWrite } from '../../hooks/data/formWrites';
import { useAccount } from '../../hooks/data/useAccounts';
import { useRecordUsage } from '../../hooks/data/useRecordUsage';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';

interface AccountFormProps {
  data: RecordFormData<VisibleAccount>;
  initialType: AccountType;
}

function AccountForm({ data, initialType }: AccountFormProps): ReactElement {
  const { record: account, initialName, title } = data;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const saveWrites = useSaveWrites();
  const isOpeningLocked = useRecordUsage('account', account?.id).data?.hasClosedEntries;
  const form = useAppForm(
    {
      type: account?.type ?? initialType,
      name: account?.name ?? initialName,
      openingBalance: formatNumberInput(account?.openingBalance || null),
      active: account?.active ?? true,
    },
    parseAccountFields,
  );
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  const saveAccount = async (fields: AccountFields): Promise<void> => {
    await saveWrites([buildRecordWrite('account', data, fields)]);
  };

  return (
    <FormScreen form={form} title={title} onSubmit={saveAccount}>
      <SegmentField
        control={control}
        name="type"
        label={t('accounts.type')}
        options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`terms.accountTypes.${value}`) }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('accounts.name')}
        placeholder={t(`accounts.namePlaceholders.${type}`)}
        autoFocus={!account}
      />
      <SignedMoneyField
        control={control}
        name="openingBalance"
        label={t('accounts.openingBalance')}
        hint={t(isOpeningLocked ? 'records.openingLocked' : 'accounts.openingBalanceHint')}
        placeholder="0"
        editable={!isOpeningLocked}
      />
    </FormScreen>
  );
}

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>): ReactElement {
  return (
    <RecordFormLoader entity="account" params={route.params} query={useAccount(route.params?.id)}>
      {(data) => <AccountForm data={data} initialType={route.params?.type ?? 'cash'} />}
    </RecordFormLoader>
  );
}
