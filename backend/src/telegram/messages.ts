import {
  formatMoney,
  formatNumber,
  formatQuantity,
  sumMoney,
  type Division,
  type Language,
  type MonthlyReport,
  type ReportFigures,
} from '@toshdaftar/domain';

import { LABELS } from './labels';

/** Keeps a message within Telegram's 4,096 characters, even with the longest product names. */
const MAX_LISTED_PRODUCT_COUNT = 10;

export type ReportLineId = 'heading' | Division | 'total' | 'cash_flow' | 'sales' | 'expenses';

export interface ReportLine {
  /** Unlike the line's index, it stays the same when a division enters or leaves the report. */
  lineId: ReportLineId;
  line: string;
}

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

/** Each line is one message. */
export function formatReportLines(
  businessName: string,
  report: MonthlyReport,
  language: Language,
): ReportLine[] {
  const labels = LABELS[language];
  const buildLine = (lineId: ReportLineId, title: string, rows: string[]): ReportLine => ({
    lineId,
    line: `${title}\n${rows.join('\n') || labels.none}`,
  });
  return [
    buildLine('heading', businessName, [`${labels.monthlyReport}: ${formatMonth(report.month, language)}`]),
    ...report.divisions.map(({ division, ...figures }) =>
      buildLine(division, labels.divisions[division], formatFigureRows(figures, report, language)),
    ),
    buildLine('total', labels.total, formatFigureRows(report.totals, report, language)),
    buildLine('cash_flow', labels.cashFlow, formatCashFlowRows(report, language)),
    buildLine('sales', labels.salesByProduct, formatSalesRows(report, language)),
    buildLine('expenses', labels.expensesByCategory, formatExpenseRows(report, language)),
  ];
}

export function formatTestMessage(businessName: string, language: Language): string {
  return `${businessName}\n${LABELS[language].testMessage}`;
}
