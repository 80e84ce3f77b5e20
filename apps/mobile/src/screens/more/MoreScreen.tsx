import { useNavigation } from '@react-navigation/native';
import { canViewFinances, getGrantedDivisions, hasAnyGrant, isOwner } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { joinDetails } from '../../components/lists/joinDetails';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ENTITY_ICONS } from '../../components/records/appearance';
import { useSession } from '../../hooks/data/useSession';
import { useUnsentCount } from '../../hooks/data/useUnsentCount';
import { SignOutButton } from '../auth/SignOutButton';
import { EnterpriseTiles } from '../enterprise/EnterpriseTiles';
import { PreferencesCard } from './PreferencesCard';

function RecordLinks(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { member } = useSession();
  return (
    <RowGroup>
      <ListRow
        {...ENTITY_ICONS.customer}
        title={t('more.customers')}
        onPress={() => navigate('CustomerList')}
      />
      <ListRow {...ENTITY_ICONS.worker} title={t('more.workers')} onPress={() => navigate('WorkerList')} />
      <ListRow {...ENTITY_ICONS.product} title={t('more.products')} onPress={() => navigate('ProductList')} />
      {canViewFinances(member) && (
        <ListRow
          {...ENTITY_ICONS.account}
          title={t('more.accounts')}
          onPress={() => navigate('AccountList')}
        />
      )}
      <ListRow icon="list-outline" title={t('home.allEntries')} onPress={() => navigate('EntryList')} />
      {getGrantedDivisions(member, 'export').length > 0 && (
        <ListRow
          icon="download-outline"
          tone="positive"
          title={t('more.export')}
          onPress={() => navigate('Export')}
        />
      )}
    </RowGroup>
  );
}

function OwnerLinks(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <SectionHeader title={t('more.management')} />
      <RowGroup>
        <ListRow icon="id-card-outline" title={t('more.staff')} onPress={() => navigate('StaffList')} />
        <ListRow
          icon="lock-closed-outline"
          tone="accentText"
          title={t('more.closePeriod')}
          onPress={() => navigate('ClosePeriod')}
        />
        <ListRow
          icon="time-outline"
          tone="warning"
          title={t('more.changeLog')}
          onPress={() => navigate('ChangeLog')}
        />
        <ListRow
          icon="settings-outline"
          tone="textSecondary"
          title={t('more.settings')}
          onPress={() => navigate('Settings')}
        />
      </RowGroup>
    </>
  );
}

function PhoneLinks(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const unsentCount = useUnsentCount();
  return (
    <RowGroup>
      <ListRow
        icon="cloud-upload-outline"
        title={t('queue.title')}
        value={unsentCount > 0 ? String(unsentCount) : undefined}
        onPress={() => navigate('Queue')}
      />
      <ListRow
        icon="key-outline"
        tone="warning"
        title={t('more.changePassword')}
        onPress={() => navigate('ChangePassword')}
      />
    </RowGroup>
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, business } = useSession();
  const hasEnterpriseTab = business.divisions.includes('enterprise');
  return (
    <Screen title={t('more.title')} subtitle={joinDetails([member.name, t(`terms.roles.${member.role}`)])}>
      <ScrollContent>
        {canViewFinances(member) && !hasEnterpriseTab && <EnterpriseTiles />}
        {hasAnyGrant(member) && <RecordLinks />}
        {isOwner(member) && <OwnerLinks />}
        <SectionHeader title={t('more.thisPhone')} />
        <PhoneLinks />
        <PreferencesCard />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
