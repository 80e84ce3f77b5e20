import { useNavigation } from '@react-navigation/native';
import { getCreatableDivisions, isOwner, UNSYNCED_VERSION } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { joinDetails } from '../../components/lists/joinDetails';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { RecordNotices } from '../../components/records/RecordNotices';
import { Notice } from '../../components/states/Notice';
import { QueryScreen } from '../../components/states/QueryScreen';
import { useEntry, type ListedEntry } from '../../hooks/data/useEntries';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { getEntryKindLabel } from '../../i18n/entryKindLabel';
import type { ScreenProps } from '../../navigation/types';
import { EntryDetailFooter } from './EntryDetailFooter';
import { EntryFieldRows } from './EntryFieldRows';

interface EntryProps {
  entry: ListedEntry;
}

function MainFigure({ entry }: EntryProps): ReactElement | null {
  const { amount, qty, unit } = entry;
  const { t } = useTranslation();
  const { formatAmount, formatQuantity, currencyLabel } = useFormatters();
  const tone = entry.isCounted && !entry.deleted ? 'accentText' : 'textSecondary';
  if (amount > 0)
    return (
      <SummaryCard
        label={t('terms.fields.amount')}
        value={formatAmount(amount)}
        unit={currencyLabel}
        tone={tone}
      />
    );
  if (qty === null || unit === null) return null;
  return <SummaryCard label={t('terms.fields.quantity')} value={formatQuantity(qty, unit)} tone={tone} />;
}

function EntryLinks({ entry }: EntryProps): ReactElement {
  const { id, division } = entry;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { member, business } = useSession();
  const isValidSale = entry.kind === 'sale' && entry.isCounted && !entry.deleted;
  return (
    <RowGroup>
      {isValidSale && getCreatableDivisions(business, member, 'sale').includes(division) && (
        <ListRow
          icon="repeat"
          tone="accentText"
          title={t('entries.repeatSale')}
          onPress={() => navigate('SaleForm', { division, repeatedEntryId: id })}
        />
      )}
      {isValidSale && (
        <ListRow
          icon="document-text-outline"
          title={t('entries.deliveryNote')}
          onPress={() => navigate('DeliveryNote', { entryId: id })}
        />
      )}
      {isOwner(member) && entry.version !== UNSYNCED_VERSION && (
        <ListRow
          icon="time-outline"
          tone="textSecondary"
          title={t('records.history')}
          onPress={() => navigate('ChangeLog', { entityId: id })}
        />
      )}
    </RowGroup>
  );
}

function EntryDetail({ entry }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const names = useRecordNames();
  const { formatDayMonth, formatTimestamp } = useFormatters();
  return (
    <Screen
      title={getEntryKindLabel(entry, t)}
      subtitle={joinDetails([t(`terms.divisions.${entry.division}`), formatDayMonth(entry.date)])}
    >
      <ScrollContent>
        <RecordNotices record={entry} />
        <MainFigure entry={entry} />
        {entry.negativeStock && (
          <Notice tone="warning" icon="cube-outline" message={t('entries.negativeStock')} />
        )}
        {entry.priceOverride && (
          <Notice tone="info" icon="pricetag-outline" message={t('entries.priceOverride')} />
        )}
        <EntryFieldRows entry={entry} />
        <EntryLinks entry={entry} />
        <AppText variant="secondary" align="center">
          {t('entries.recordedBy', {
            name: names[entry.createdBy] ?? '',
            time: formatTimestamp(entry.createdAt),
          })}
        </AppText>
      </ScrollContent>
      <EntryDetailFooter entry={entry} />
    </Screen>
  );
}

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('terms.entities.entry')} query={useEntry(route.params.id)}>
      {(entry) => <EntryDetail entry={entry} />}
    </QueryScreen>
  );
}
