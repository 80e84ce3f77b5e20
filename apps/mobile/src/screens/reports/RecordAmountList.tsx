import { sumMoney } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../components/layout/SummaryCard';
import { ListRow } from '../../components/lists/ListRow';
import { SectionedList } from '../../components/lists/SectionedList';
import { ACCOUNT_TYPE_ICONS, ENTITY_ICONS } from '../../components/records/appearance';
import { QueryContent, type QueryState } from '../../components/states/QueryContent';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import type { RecordAmount } from '../../hooks/data/useReportDetails';
import { useFormatters } from '../../hooks/useFormatters';
import { EmptyFigure } from './ReportStates';

interface RecordAmountListProps {
  entity: 'worker' | 'account';
  query: QueryState<RecordAmount[]>;
  onOpenRecord: (id: string) => void;
}

/** A figure of the report, and the workers or accounts that it consists of. */
export function RecordAmountList({ entity, query, onOpenRecord }: RecordAmountListProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, currencyLabel } = useFormatters();
  const names = useRecordNames();
  const items = query.error ? undefined : query.data;

  const totalCard = items && (
    <SummaryCard
      label={t('common.total')}
      value={formatAmount(sumMoney(items.map(({ amount }) => amount)))}
      unit={currencyLabel}
    />
  );

  return (
    <SectionedList
      sections={[{ key: entity, title: t(`reports.amountsBy.${entity}`), items: items ?? [] }]}
      getKey={({ id }) => id}
      header={totalCard}
      placeholder={<QueryContent query={query}>{() => <EmptyFigure />}</QueryContent>}
      renderRow={({ id, amount, accountType }) => (
        <ListRow
          {...(accountType ? ACCOUNT_TYPE_ICONS[accountType] : ENTITY_ICONS[entity])}
          title={names[id] ?? ''}
          lineCount={2}
          value={formatAmount(amount)}
          onPress={() => onOpenRecord(id)}
        />
      )}
    />
  );
}
