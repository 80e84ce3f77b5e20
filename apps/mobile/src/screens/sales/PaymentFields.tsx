import { calculateCreditPart, MONEY_DECIMAL_COUNT, PAYMENT_MODES } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../../components/entries/AccountField';
import { SegmentField } from '../../components/forms/ChoiceFields';
import { MoneyField } from '../../components/forms/NumberField';
import { useTypedNumber } from '../../components/forms/useTypedNumber';
import type { WorkForm, WorkFormProps } from '../../components/work/workForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaleAmount } from './SaleTotal';

function PaidPartField({ form }: { form: WorkForm }): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const saleAmount = useSaleAmount(form) ?? 0;
  const paidAmount = useTypedNumber({ control, name: 'amount' }, MONEY_DECIMAL_COUNT) ?? 0;
  const creditAmount = calculateCreditPart(saleAmount, paidAmount);
  return (
    <MoneyField
      control={control}
      name="amount"
      label={t('sales.paidPart')}
      hint={
        creditAmount === null ? undefined : t('sales.remainingDebt', { amount: formatAmount(creditAmount) })
      }
      autoFocus
    />
  );
}

/** On credit, paid now or part paid, with the account and the amount that each needs. */
export function PaymentFields({ form, data }: WorkFormProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const paymentMode = useWatch({ control, name: 'paymentMode' });
  // Once saved, the paid part is an entry of its own. Offering it in an edit would record it twice.
  const modes = PAYMENT_MODES.filter((mode) => mode !== 'part_paid' || !data.entry);

  return (
    <>
      <SegmentField
        control={control}
        name="paymentMode"
        label={t('terms.fields.payment')}
        options={modes.map((value) => ({ value, label: t(`sales.paymentModes.${value}`) }))}
        onSelect={() => form.clearErrors(['customerId', 'amount'])}
      />
      {paymentMode === 'part_paid' && <PaidPartField form={form} />}
      {paymentMode !== 'credit' && (
        <AccountField control={control} name="accountId" label={t('entries.paidInto')} />
      )}
    </>
  );
}
