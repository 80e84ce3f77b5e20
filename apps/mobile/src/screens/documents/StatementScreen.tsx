import {
  canExportFinances,
  getMonthToDateRange,
  getPreviousMonthRange,
  type DateRange,
} from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';

import { Chip, ChipScroller } from '../../components/basics/Chip';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { DateRangePicker } from '../../components/pickers/DateRangePicker';
import { QueryScreen } from '../../components/states/QueryScreen';
import { buildStatementContent, getClosingDebtLabel } from '../../documents/statementContent';
import { useTextContext } from '../../documents/useTextContext';
import { useLoadStatement, useStatementSummary, type StatementSummary } from '../../hooks/data/useDocuments';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import type { ScreenProps } from '../../navigation/types';
import { DocumentScreen } from './DocumentScreen';

const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'allTime'] as const;
type RangePreset = (typeof RANGE_PRESETS)[number];

interface RangeSelection {
  range: DateRange;
  /** Absent for dates picked one by one. */
  preset?: RangePreset;
}

function selectPreset(preset: RangePreset, today: string, firstEntryDate: string | null): RangeSelection {
  const ranges: Record<RangePreset, DateRange> = {
    thisMonth: getMonthToDateRange(today),
    lastMonth: getPreviousMonthRange(today),
    thisYear: { fromDate: `${today.slice(0, 4)}-01-01`, toDate: today },
    allTime: { fromDate: firstEntryDate ?? today, toDate: today },
  };
  return { preset, range: ranges[preset] };
}

function StatementCard({ statement }: { statement: StatementSummary }): ReactElement {
  const context = useTextContext();
  const { t, formatAmount, currencyLabel } = context;
  return (
    <SummaryCard
      label={getClosingDebtLabel(statement, context)}
      value={formatAmount(Math.abs(statement.closingDebt))}
      unit={currencyLabel}
      tone={statement.closingDebt < 0 ? 'positive' : undefined}
      details={[
        {
          label: t(
            statement.openingDebt < 0
              ? 'documents.statement.openingAdvance'
              : 'documents.statement.openingDebt',
          ),
          value: formatAmount(Math.abs(statement.openingDebt)),
        },
        { label: t('documents.statement.sold'), value: formatAmount(statement.soldAmount) },
        { label: t('documents.statement.paid'), value: formatAmount(statement.paidAmount) },
      ]}
    />
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const { t, formatCount } = useTextContext();
  const { member } = useSession();
  const today = useToday();
  const [selection, setSelection] = useState<RangeSelection>();
  const { range, preset } = selection ?? selectPreset('thisMonth', today, null);
  const query = useStatementSummary(route.params.customerId, range);
  const loadStatement = useLoadStatement(route.params.customerId, range);
  const title = t('documents.statement.title');

  return (
    <QueryScreen title={title} query={canExportFinances(member) ? query : { ...query, data: null }}>
      {(statement) => (
        <DocumentScreen
          title={title}
          subtitle={statement.customerName}
          hasPendingChanges={statement.hasPendingChanges}
          loadData={loadStatement}
          buildContent={buildStatementContent}
          isOutdated={query.isPlaceholderData}
        >
          <StatementCard statement={statement} />
          <SectionHeader
            title={t('terms.entities.period')}
            caption={formatCount(statement.entryCount, 'entries')}
          />
          <ChipScroller>
            {RANGE_PRESETS.map((option) => (
              <Chip
                key={option}
                label={t(`documents.statement.ranges.${option}`)}
                isSelected={option === preset}
                onPress={() => setSelection(selectPreset(option, today, statement.firstEntryDate))}
              />
            ))}
          </ChipScroller>
          <DateRangePicker range={range} onChange={(newRange) => setSelection({ range: newRange })} />
        </DocumentScreen>
      )}
    </QueryScreen>
  );
}
