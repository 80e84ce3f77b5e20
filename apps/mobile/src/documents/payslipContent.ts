import { joinDetails } from '../components/lists/joinDetails';
import type { PayslipData } from '../hooks/data/useDocuments';
import type { DocumentContent, LabelledValue, TableRow, TextContext } from './content';
import {
  describeWageCalculation,
  describeWageSource,
  getMonthBalanceLabel,
  getShareFootnote,
} from './wageText';

function listFields(
  { worker, workedDates }: PayslipData,
  { t, currencyLabel }: TextContext,
): LabelledValue[] {
  const dayNumbers = workedDates.map((date) => Number(date.slice(-2)));
  return [
    { label: t('terms.entities.worker'), value: worker.name },
    {
      label: t('attendance.daysWorked'),
      value:
        dayNumbers.length === 0
          ? '0'
          : t('documents.payslip.workedDates', { dayCount: dayNumbers.length, dates: dayNumbers.join(', ') }),
    },
    { label: t('documents.currency'), value: currencyLabel },
  ];
}

function listRows(payslip: PayslipData, context: TextContext): TableRow[] {
  const { t, formatAmount, formatDate } = context;
  const { month, lines, payments } = payslip;
  const buildTotalRow = (label: string, amount: number): TableRow => ({
    cells: [label, formatAmount(amount)],
    isTotal: true,
  });
  const wageRows = lines.map((line) => ({
    cells: [
      joinDetails([describeWageCalculation(line, month, context), describeWageSource(line, month, context)]),
      formatAmount(line.amount),
    ],
  }));
  const paymentRows = payments.map(({ date, amount }) => ({
    cells: [joinDetails([t('terms.kinds.wage_paid'), formatDate(date)]), formatAmount(-amount)],
  }));

  return [
    buildTotalRow(t('workers.broughtForward'), payslip.broughtForwardAmount),
    ...wageRows,
    buildTotalRow(t('workers.earnedInMonth'), payslip.earnedAmount),
    ...paymentRows,
    buildTotalRow(t('workers.paidInMonth'), -payslip.paidAmount),
  ];
}

export function buildPayslipContent(payslip: PayslipData, context: TextContext): DocumentContent {
  const { t, formatMoney, formatMonth } = context;
  const { worker, month, lines, unpaidAmount } = payslip;
  return {
    title: t('documents.payslip.title'),
    subtitle: formatMonth(month),
    fileNameParts: [worker.name, month],
    fields: listFields(payslip, context),
    columns: [
      { label: t('documents.description'), type: 'text' },
      { label: t('terms.fields.amount'), type: 'number' },
    ],
    rows: listRows(payslip, context),
    result: {
      label: getMonthBalanceLabel(unpaidAmount, context),
      value: formatMoney(Math.abs(unpaidAmount)),
    },
    footnote: getShareFootnote(lines, context),
    signatories: [t('documents.payslip.employer'), t('terms.entities.worker')],
  };
}
