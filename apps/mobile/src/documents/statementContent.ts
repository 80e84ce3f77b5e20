import { getEntryReference, type Entry } from '@toshdaftar/domain';

import { joinDetails } from '../components/lists/joinDetails';
import type { StatementData } from '../hooks/data/useDocuments';
import type { DocumentContent, TextContext } from './content';

function describeEntry(entry: Entry, { recordNames }: StatementData, context: TextContext): string {
  const { t, formatAmount, formatQuantity } = context;
  const { kind, productId, qty, unit, price, vehiclePlate } = entry;
  if (productId === null || qty === null || unit === null || price === null) return t(`terms.kinds.${kind}`);
  const calculation = `${formatQuantity(qty, unit)} ×\u00a0${formatAmount(price)}`;
  return joinDetails([recordNames[productId], calculation, vehiclePlate?.replace(/ /g, '\u00a0')]);
}

/** Names the closing figure, which is shown without its sign. */
export function getClosingDebtLabel(
  { closingDebt, toDate }: Pick<StatementData, 'closingDebt' | 'toDate'>,
  { t, formatDate }: TextContext,
): string {
  return t(closingDebt < 0 ? 'documents.statement.advanceOn' : 'documents.statement.debtOn', {
    date: formatDate(toDate),
  });
}

export function buildStatementContent(statement: StatementData, context: TextContext): DocumentContent {
  const { t, formatAmount, formatMoney, formatDate, currencyLabel } = context;
  const { customerName, fromDate, toDate, openingDebt, soldAmount, paidAmount, closingDebt } = statement;
  const formatNonZero = (amount: number): string => (amount === 0 ? '' : formatAmount(amount));
  const hasAdvance = openingDebt < 0 || statement.rows.some(({ debt }) => debt < 0);

  const entryRows = statement.rows.map((row) => ({
    cells: [
      formatDate(row.entry.date),
      getEntryReference(row.entry.id),
      describeEntry(row.entry, statement, context),
      formatNonZero(row.soldAmount),
      formatNonZero(row.paidAmount),
      formatAmount(row.debt),
    ],
  }));
  const openingCells = ['', '', t('documents.statement.openingDebt'), '', '', formatAmount(openingDebt)];
  const totalCells = ['', '', t('common.total'), ...[soldAmount, paidAmount, closingDebt].map(formatAmount)];

  return {
    title: t('documents.statement.title'),
    subtitle: `${formatDate(fromDate)} – ${formatDate(toDate)}`,
    fileNameParts: [customerName, fromDate, toDate],
    fields: [
      { label: t('terms.entities.customer'), value: customerName },
      { label: t('documents.currency'), value: currencyLabel },
    ],
    columns: [
      { label: t('terms.fields.date'), type: 'date' },
      { label: t('documents.reference'), type: 'reference' },
      { label: t('documents.description'), type: 'text' },
      { label: t('documents.statement.sold'), type: 'number' },
      { label: t('documents.statement.paid'), type: 'number' },
      { label: t('documents.statement.debt'), type: 'number' },
    ],
    rows: [{ cells: openingCells, isTotal: true }, ...entryRows, { cells: totalCells, isTotal: true }],
    result: { label: getClosingDebtLabel(statement, context), value: formatMoney(Math.abs(closingDebt)) },
    footnote: hasAdvance ? t('documents.statement.advanceFootnote') : undefined,
    signatories: [t('documents.statement.supplier'), t('terms.entities.customer')],
  };
}
