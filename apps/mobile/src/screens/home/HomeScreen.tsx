import { useNavigation } from '@react-navigation/native';
import { isOwner } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { HeaderButton } from '../../components/basics/IconButton';
import { EntryList } from '../../components/entries/EntryList';
import { FloatingButton } from '../../components/layout/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { EmptyState } from '../../components/states/EmptyState';
import { useDayCashFlow } from '../../hooks/data/useDayCashFlow';
import { useEntries } from '../../hooks/data/useEntries';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { Checklist } from './Checklist';
import { HomeFigures } from './HomeFigures';
import { HomeSubtitle } from './HomeSubtitle';
import { NewEntrySheet, useQuickEntryKinds } from './NewEntrySheet';

function TemporaryPasswordRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="key-outline"
        tone="warning"
        title={t('more.changePassword')}
        subtitle={t('home.temporaryPassword')}
        lineCount={2}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </RowGroup>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, business } = useSession();
  const { formatSignedAmount } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
  const today = useToday();
  const entriesQuery = useEntries({ fromDate: today, toDate: today });
  const cashFlow = useDayCashFlow(today).data;
  const addEntry = useQuickEntryKinds().length > 0 ? openSheet : undefined;

  const describeCashFlow = (): string | undefined =>
    cashFlow &&
    t('home.cashFlow', {
      cashIn: formatSignedAmount(cashFlow.cashIn),
      cashOut: formatSignedAmount(-cashFlow.cashOut),
    });

  return (
    <Screen
      title={business.name}
      subtitle={<HomeSubtitle />}
      actions={
        <HeaderButton
          icon="search-outline"
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <EntryList
        query={entriesQuery}
        grouping="day"
        getCaption={describeCashFlow}
        header={
          <>
            {isOwner(member) && !business.onboardingDismissed && <Checklist onAddEntry={openSheet} />}
            {member.hasTemporaryPassword && <TemporaryPasswordRow />}
            <HomeFigures />
          </>
        }
        emptyState={
          <>
            <SectionHeader title={t('common.today')} />
            <EmptyState
              icon="receipt-outline"
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
              onAdd={addEntry}
            />
          </>
        }
        footer={
          <Button
            variant="link"
            icon="list-outline"
            label={t('home.allEntries')}
            onPress={() => navigation.navigate('EntryList')}
          />
        }
      />
      {addEntry && <FloatingButton label={t('home.newEntry')} onPress={addEntry} />}
      <NewEntrySheet {...sheetProps} />
    </Screen>
  );
}
