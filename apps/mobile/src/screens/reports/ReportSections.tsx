import { useNavigation } from '@react-navigation/native';
import { OTHER_INCOME_SUBJECT, type MonthlyReport, type ProfitReport } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/layout/SectionHeader';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ENTITY_ICONS, ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { DivisionRow } from './DivisionRow';
import { ExpenseBars } from './ExpenseBars';
import { getSignTone } from './signTone';

export function DivisionsSection({ report }: { report: MonthlyReport }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <SectionHeader title={t('reports.byDivision')} caption={t('reports.figures.profit')} />
      <RowGroup>
        {report.divisions.map((figures) => (
          <DivisionRow
            key={figures.division}
            figures={figures}
            onPress={() => navigate('DivisionReport', { month: report.month, division: figures.division })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ProductionSection({ report }: { report: ProfitReport }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatQuantity } = useFormatters();
  const { month, division, totals } = report;
  if (totals.productionTonnes === 0) return null;

  const kind = division === 'quarry' ? 'extraction' : 'production';
  const title = t(`terms.kinds.${kind}`);
  return (
    <RowGroup>
      <ListRow
        {...ENTRY_KIND_ICONS[kind]}
        title={title}
        value={formatQuantity(totals.productionTonnes, 't')}
        caption={totals.productionBags > 0 ? formatQuantity(totals.productionBags, 'bag') : undefined}
        onPress={() => navigate('ReportEntries', { title, month, division, ledger: 'produced_tonnes' })}
      />
    </RowGroup>
  );
}

export function CashFlowSection({ report }: { report: MonthlyReport }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAmount, formatSignedAmount } = useFormatters();
  const { month, cashFlow } = report;

  const renderBalance = (figure: 'opening' | 'closing'): ReactElement => (
    <DetailRow
      label={t(`reports.cashFlow.${figure}`)}
      value={formatAmount(cashFlow[figure])}
      onPress={() => navigate('ReportBalances', { month, figure })}
    />
  );

  const renderMovement = (direction: 'in' | 'out', signedAmount: number): ReactElement => {
    const title = t(`reports.cashFlow.${direction}`);
    return (
      <DetailRow
        label={title}
        value={formatSignedAmount(signedAmount)}
        tone={getSignTone(signedAmount)}
        onPress={() => navigate('ReportEntries', { title, month, ledger: `cash_${direction}` })}
      />
    );
  };

  return (
    <>
      <SectionHeader title={t('reports.cashFlow.title')} caption={t('reports.cashFlow.caption')} />
      <RowGroup>
        {renderBalance('opening')}
        {renderMovement('in', cashFlow.in)}
        {renderMovement('out', -cashFlow.out)}
        {renderBalance('closing')}
      </RowGroup>
    </>
  );
}

export function SalesSection({ report }: { report: ProfitReport }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAmount, formatQuantity } = useFormatters();
  const { month, division, salesByProduct, otherIncome } = report;
  if (report.totals.income === 0) return null;

  const openIncome = (title: string, subjectId: string): void =>
    navigate('ReportEntries', { title, month, division, ledger: 'income', subjectId });

  return (
    <>
      <SectionHeader title={t('reports.salesByProduct')} />
      <RowGroup>
        {salesByProduct.map(({ productId, name, tonnes, amount }) => (
          <ListRow
            key={productId}
            {...ENTITY_ICONS.product}
            title={name}
            lineCount={2}
            value={formatAmount(amount)}
            caption={tonnes > 0 ? formatQuantity(tonnes, 't') : undefined}
            onPress={() => openIncome(name, productId)}
          />
        ))}
        {otherIncome > 0 && (
          <ListRow
            {...ENTRY_KIND_ICONS.payment_in}
            title={t('terms.otherIncome')}
            value={formatAmount(otherIncome)}
            onPress={() => openIncome(t('terms.otherIncome'), OTHER_INCOME_SUBJECT)}
          />
        )}
      </RowGroup>
    </>
  );
}

export function ExpensesSection({ report }: { report: ProfitReport }): ReactElement | null {
  const { t } = useTranslation();
  if (report.expensesByCategory.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('reports.expensesByCategory')} />
      <ExpenseBars report={report} />
    </>
  );
}
