import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LookupField } from '../../components/forms/OptionFields';
import type { FieldProps } from '../../components/forms/useAppForm';
import { ENTITY_ICONS } from '../../components/records/appearance';
import { getSelectableRecords } from '../../components/records/selectableRecords';
import { useLoans } from '../../hooks/data/useLoans';
import { useFormatters } from '../../hooks/useFormatters';

/** Chooses a loan, and shows its outstanding principal. */
export function LoanField<Values extends FieldValues, Fields>(
  props: Pick<FieldProps<Values, Fields>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const loanId: string | null = useWatch(props);
  const options = getSelectableRecords(useLoans().data, [loanId]).map((loan) => ({
    value: loan.id,
    label: loan.lender,
    caption: t('loans.amountLeft', { amount: formatAmount(loan.outstandingPrincipal) }),
  }));
  return (
    <LookupField
      {...props}
      entity="loan"
      icon={ENTITY_ICONS.loan.icon}
      label={t('terms.entities.loan')}
      placeholder={t('loans.chooseLoan')}
      options={options}
    />
  );
}
