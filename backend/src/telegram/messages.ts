import {
  formatMoney,
  formatNumber,
  formatQuantity,
  sumMoney,
  type Language,
  type MonthlyReport,
  type ReportFigures,
} from '@toshdaftar/domain';

import { LABELS } from './labels';

/** Keeps a message within Telegram's 4,096 characters, even with the longest product names. */
const MAX_LISTED_PRODUCT_COUNT = 10;

function formatMonth(month: string, language: Language): string {
  return new Date(month).toLocaleDateString(language, { month: 'long', year: 'numeric', timeZone: 'UTC' });
}

function formatMoneyRow(label: string, amount: number, report: MonthlyReport, language: Language): string {
  return `${label}: ${formatMoney(amount, report.currency, language)}`;
}

function formatFigureRows(figures: ReportFigures, report: MonthlyReport, language: Language): string[] {
  const labels = LABELS[language];
  const rows = (['income', 'expenses', 'wages', 'profit'] as const).map((field) =>
    formatMoneyRow(labels[field], figures[field], report, language),
  );
  if (figures.productionTonnes > 0) {
    rows.push(`${labels.production}: ${formatQuantity(figures.productionTonnes, 't', language)}`);
  }
  if (figures.productionBags > 0) {
    rows.push(`${labels.bags}: ${formatNumber(figures.productionBags, language)}`);
  }
  return rows;
}

function formatCashFlowRows(report: MonthlyReport, language: Language): string[] {
  const labels = LABELS[language];
  return [
    formatMoneyRow(labels.opening, report.cashFlow.opening, report, language),
    formatMoneyRow(labels.moneyIn, report.cashFlow.in, report, language),
    formatMoneyRow(labels.moneyOut, report.cashFlow.out, report, language),
    formatMoneyRow(labels.closing, report.cashFlow.closing, report, language),
  ];
}

function formatSalesRows(report: MonthlyReport, language: Language): string[] {
  const labels = LABELS[language];
  const rows = report.salesByProduct
    .slice(0, MAX_LISTED_PRODUCT_COUNT)
    .map(
      ({ name, amount, tonnes }) =>
        `${formatMoneyRow(name, amount, report, language)} (${formatQuantity(tonnes, 't', language)})`,
    );
  const unlistedAmount = sumMoney(
    report.salesByProduct.slice(MAX_LISTED_PRODUCT_COUNT).map(({ amount }) => amount),
  );
  if (unlistedAmount > 0) rows.push(formatMoneyRow(labels.otherProducts, unlistedAmount, report, language));
  if (report.otherIncome > 0)
    rows.push(formatMoneyRow(labels.otherIncome, report.otherIncome, report, language));
  return rows;
}

function formatExpenseRows(report: MonthlyReport, language: Language): string[] {
  return report.expensesByCategory.map(({ category, amount }) =>
    formatMoneyRow(LABELS[language].categories[category], amount, report, language),
  );
}

/** Each line is one message. An empty section is sent too, so a new entry does not shift `lineIndexes`. */
export function formatReportLines(businessName: string, report: MonthlyReport, language: Language): string[] {
  const labels = LABELS[language];
  const formatSection = (title: string, rows: string[]): string =>
    `${title}\n${rows.join('\n') || labels.none}`;
  return [
    formatSection(businessName, [`${labels.monthlyReport}: ${formatMonth(report.month, language)}`]),
    ...report.divisions.map((figures) =>
      formatSection(labels.divisions[figures.division], formatFigureRows(figures, report, language)),
    ),
    formatSection(labels.total, formatFigureRows(report.totals, report, language)),
    formatSection(labels.cashFlow, formatCashFlowRows(report, language)),
    formatSection(labels.salesByProduct, formatSalesRows(report, language)),
    formatSection(labels.expensesByCategory, formatExpenseRows(report, language)),
  ];
}

export function formatTestMessage(businessName: string, language: Language): string {
  return `${businessName}\n${LABELS[language].testMessage}`;
}
