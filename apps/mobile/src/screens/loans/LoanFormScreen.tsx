import { hasGrant, isDateClosed, type Loan } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/forms/DateField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { MoneyField, NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import type { SubmitFields } from '../../components/forms/useFormSubmission';
import { RecordFormLoader, type RecordFormData } from '../../components/records/RecordFormLoader';
import { getSelectableRecords } from '../../components/records/selectableRecords';
import { combineQueries } from '../../components/states/QueryContent';
import { buildRecordWrite } from '../../hooks/data/formWrites';
import { useAccounts, type AccountWithBalance } from '../../hooks/data/useAccounts';
import type { ListedEntry } from '../../hooks/data/useEntries';
import { useLoanReceipts, useLoanWithSummary } from '../../hooks/data/useLoanEntries';
import { useLoan } from '../../hooks/data/useLoans';
import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { createRecordId } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import {
  buildReceiptCreate,
  buildReceiptUpdate,
  parseLoanForm,
  type LoanFormValues,
  type ParsedLoanForm,
} from './loanFormValues';
import { NewReceiptFields, ReceiptUpdateField } from './ReceiptFields';
import { useSaveLoanWrites } from './useSaveLoanWrites';

interface LoanFormProps {
  data: RecordFormData<Loan>;
  receipts: readonly ListedEntry[];
  accounts: readonly AccountWithBalance[];
}

function chooseReceivingAccountId(accounts: readonly AccountWithBalance[]): string | null {
  const selectableAccounts = getSelectableRecords(accounts, []);
  return (selectableAccounts.find(({ type }) => type === 'bank') ?? selectableAccounts[0])?.id ?? null;
}

function LoanForm({ data, receipts, accounts }: LoanFormProps): ReactElement {
  const { record: loan, initialName, title } = data;
  const { t } = useTranslation();
  const today = useToday();
  const { member } = useSession();
  const { formatMoney, formatNumberInput } = useFormatters();
  const closedPeriodIds = useClosedPeriodIds();
  const [newReceiptId] = useState(createRecordId);
  const form = useAppForm<LoanFormValues, ParsedLoanForm>(
    {
      lender: loan?.lender ?? initialName,
      principal: formatNumberInput(loan?.principal),
      ratePct: formatNumberInput(loan?.ratePct || null),
      startDate: loan?.startDate ?? today,
      active: loan?.active ?? true,
      isReceived: false,
      accountId: chooseReceivingAccountId(accounts),
      updatesReceipt: true,
    },
    (values) => parseLoanForm(values, today),
  );
  const { control } = form;
  const repaidAmount = useLoanWithSummary(data.id, today).data?.repaidAmount ?? 0;
  const saveWrites = useSaveLoanWrites(
    'principal',
    t('loans.belowRepaid', { amount: formatMoney(repaidAmount) }),
  );

  // The receipts of a loan that came in several parts are edited one by one.
  const receipt = receipts.length === 1 && hasGrant(member, 'enterprise', 'edit') ? receipts[0] : undefined;
  const isReceiptLocked =
    receipt !== undefined && receipt.isCounted && isDateClosed(closedPeriodIds, 'enterprise', receipt.date);

  const saveLoan: SubmitFields<ParsedLoanForm> = (parsedForm) => {
    const writes = [
      buildRecordWrite('loan', data, parsedForm.loanFields),
      buildReceiptCreate(parsedForm, { id: newReceiptId, loanId: data.id }),
      loan && receipt && !isReceiptLocked ? buildReceiptUpdate(parsedForm, loan, receipt) : null,
    ];
    return saveWrites(writes.filter((write) => write !== null));
  };

  return (
    <FormScreen form={form} title={title} onSubmit={saveLoan}>
      <TextField
        control={control}
        name="lender"
        label={t('loans.lender')}
        placeholder={t('loans.lenderPlaceholder')}
        autoCapitalize="words"
        autoFocus={!loan}
      />
      <MoneyField
        control={control}
        name="principal"
        label={t('loans.principal')}
        hint={loan ? undefined : t('loans.principalHint')}
      />
      <NumberField control={control} name="ratePct" label={t('loans.rate')} suffix="%" placeholder="0" />
      <DateField control={control} name="startDate" label={t('loans.startDate')} />
      {receipts.length === 0 && hasGrant(member, 'enterprise', 'create') && (
        <NewReceiptFields control={control} />
      )}
      {loan && receipt && (
        <ReceiptUpdateField control={control} oldLoan={loan} receipt={receipt} isLocked={isReceiptLocked} />
      )}
    </FormScreen>
  );
}

export function LoanFormScreen({ route }: ScreenProps<'LoanForm'>): ReactElement {
  const loanId = route.params?.id;
  const relatedQuery = combineQueries({ receipts: useLoanReceipts(loanId), accounts: useAccounts() });
  return (
    <RecordFormLoader entity="loan" params={route.params} query={useLoan(loanId)}>
      {(data) => (
        <FormLoader title={data.title} query={relatedQuery}>
          {(relatedRecords) => <LoanForm data={data} {...relatedRecords} />}
        </FormLoader>
      )}
    </RecordFormLoader>
  );
}
