import { getMonthRange } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList } from '../../components/entries/EntryList';
import { EntryRow } from '../../components/entries/EntryRow';
import { Screen } from '../../components/layout/Screen';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonCard } from '../../components/states/Skeleton';
import type { ListedEntry } from '../../hooks/data/useEntries';
import { useLedgerEntries } from '../../hooks/data/useLedgerEntries';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useReportFigure } from '../../hooks/data/useReportDetails';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { EmptyFigure } from './ReportStates';
import { useFigureSubtitle } from './useReportSubtitle';

/** Shows tonnes whatever the entry's unit, so that the rows add up to the total. The kind is the screen's title. */
function TonnesRow({ entry }: { entry: ListedEntry }): ReactElement {
  const { formatQuantity } = useFormatters();
  const names = useRecordNames();
  const { productId, qty, unit, tonnes } = entry;
  return (
    <EntryRow
      entry={entry}
      title={names[productId ?? ''] ?? ''}
      value={formatQuantity(tonnes ?? 0, 't')}
      caption={qty !== null && unit !== null && unit !== 't' ? formatQuantity(qty, unit) : undefined}
    />
  );
}

/** The entries behind one figure of the report. */
export function ReportEntriesScreen({ route }: ScreenProps<'ReportEntries'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, currencyLabel, getUnitSymbol } = useFormatters();
  const { title, ...filter } = route.params;
  const { month, ...ledgerFilter } = filter;
  const subtitle = useFigureSubtitle(month, filter.division);
  const totalQuery = useReportFigure(filter);
  const entriesQuery = useLedgerEntries({ ...ledgerFilter, ...getMonthRange(month) });
  const isTonnes = filter.ledger === 'produced_tonnes';

  const totalCard = !entriesQuery.error && (
    <QueryContent query={totalQuery} skeleton={<SkeletonCard />}>
      {(total) => (
        <SummaryCard
          label={t('common.total')}
          value={isTonnes ? formatNumber(total) : formatAmount(total)}
          unit={isTonnes ? getUnitSymbol('t') : currencyLabel}
        />
      )}
    </QueryContent>
  );

  return (
    <Screen title={title} subtitle={subtitle}>
      <EntryList
        query={entriesQuery}
        grouping="day"
        header={totalCard}
        renderRow={isTonnes ? (entry) => <TonnesRow entry={entry} /> : undefined}
        emptyState={<EmptyFigure />}
      />
    </Screen>
  );
}
