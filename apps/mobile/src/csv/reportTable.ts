import { buildMonthlyReport, type MonthlyReport, type ReportFigures } from '@toshdaftar/domain';
import type { TFunction } from 'i18next';

import { getMonthlyReportInput } from '../database/queries/monthlyReport';
import { createTable, type CsvTable, type ExportContext } from './csvTable';

const MONEY_FIGURES = ['income', 'expenses', 'wages', 'profit'] as const;
const CASH_FLOW_FIGURES = ['opening', 'in', 'out', 'closing'] as const;
const TREND_FIGURES = ['income', 'costs'] as const;

interface ReportRow {
  /** Defaults to the month of the report. */
  month?: string;
  section: string;
  item: string;
  amount?: number;
  tonnes?: number;
  bags?: number;
}

function listFigureRows(section: string, figures: ReportFigures, t: TFunction): ReportRow[] {
  const { productionTonnes: tonnes, productionBags: bags } = figures;
  return [
    ...MONEY_FIGURES.map((figure) => ({
      section,
      item: t(`reports.figures.${figure}`),
      amount: figures[figure],
    })),
    { section, item: t('terms.kinds.production'), tonnes, bags },
  ];
}

function listIncomeRows({ salesByProduct, otherIncome }: MonthlyReport, t: TFunction): ReportRow[] {
  const section = t('reports.salesByProduct');
  const rows: ReportRow[] = salesByProduct.map(({ name, amount, tonnes }) => ({
    section,
    item: name,
    amount,
    tonnes,
  }));
  if (otherIncome > 0) rows.push({ section, item: t('terms.otherIncome'), amount: otherIncome });
  return rows;
}

function listReportRows(report: MonthlyReport, t: TFunction): ReportRow[] {
  return [
    ...report.divisions.flatMap((figures) =>
      listFigureRows(t(`terms.divisions.${figures.division}`), figures, t),
    ),
    ...listFigureRows(t('common.total'), report.totals, t),
    ...CASH_FLOW_FIGURES.map((figure) => ({
      section: t('reports.cashFlow.title'),
      item: t(`reports.cashFlow.${figure}`),
      amount: report.cashFlow[figure],
    })),
    ...listIncomeRows(report, t),
    ...report.expensesByCategory.map(({ category, amount }) => ({
      section: t('reports.expensesByCategory'),
      item: t(`terms.categories.${category}`),
      amount,
    })),
    ...report.trend.flatMap((point) =>
      TREND_FIGURES.map((figure) => ({
        month: point.month,
        section: t('reports.trend.titles.ones'),
        item: t(`reports.figures.${figure}`),
        amount: point[figure],
      })),
    ),
  ];
}

/** One row per figure, so that every section has the same columns and can be filtered. */
export async function readReportTable(
  month: string,
  { t, business, readReplica }: ExportContext,
): Promise<CsvTable> {
  const input = await readReplica((database) => getMonthlyReportInput(database, business, month));
  return createTable(listReportRows(buildMonthlyReport(input), t), [
    [t('exportData.month'), (row) => row.month ?? month],
    [t('exportData.columns.section'), ({ section }) => section],
    [t('exportData.columns.item'), ({ item }) => item],
    [t('terms.fields.amount'), ({ amount }) => amount],
    [t('terms.fields.tonnes'), ({ tonnes }) => tonnes],
    [t('terms.units.bag'), ({ bags }) => bags],
  ]);
}
