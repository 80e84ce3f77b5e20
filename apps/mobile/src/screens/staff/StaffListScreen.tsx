import { useNavigation } from '@react-navigation/native';
import { isOwner, type Member } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconAppearance } from '../../components/basics/IconTile';
import { FloatingButton } from '../../components/layout/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { joinDetails } from '../../components/lists/joinDetails';
import { ListRow } from '../../components/lists/ListRow';
import { SectionedList, type ListSection } from '../../components/lists/SectionedList';
import { EmptyState } from '../../components/states/EmptyState';
import { ServerQueryNotice, ServerQueryPlaceholder } from '../../components/states/ServerQueryStates';
import { useStaff } from '../../hooks/data/useStaff';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import type { ScreenProps } from '../../navigation/types';
import { useMemberTexts } from './useMemberTexts';

function getMemberIcon(member: Member): IconAppearance {
  if (isOwner(member)) return { icon: 'shield-checkmark-outline', tone: 'accentText' };
  return member.active
    ? { icon: 'person-outline', tone: 'info' }
    : { icon: 'ban-outline', tone: 'textSecondary' };
}

function MemberRow({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const { describeAccess, describeLastSync } = useMemberTexts();
  return (
    <ListRow
      {...getMemberIcon(member)}
      title={member.name}
      subtitle={joinDetails([member.login, describeAccess(member)])}
      footnote={describeLastSync(member)}
      onPress={() => navigation.navigate('StaffDetail', { uid: member.uid })}
    />
  );
}

export function StaffListScreen({ navigation }: ScreenProps<'StaffList'>): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const query = useStaff();
  const members = query.data ?? [];
  const staff = members.filter((member) => !isOwner(member));
  const addMember = isOnline ? () => navigation.navigate('NewStaff') : undefined;

  const buildSection = (status: 'active' | 'disabled'): ListSection<Member> => {
    const items = staff.filter(({ active }) => active === (status === 'active'));
    return { key: status, title: t(`staff.sections.${status}`), caption: String(items.length), items };
  };

  return (
    <Screen title={t('more.staff')}>
      <SectionedList
        sections={[
          { key: 'owner', items: members.filter(isOwner) },
          buildSection('active'),
          buildSection('disabled'),
        ]}
        getKey={({ uid }) => uid}
        renderRow={(member) => <MemberRow member={member} />}
        header={query.data && (!isOnline || query.isError) && <ServerQueryNotice query={query} />}
        placeholder={<ServerQueryPlaceholder query={query} />}
        footer={
          query.data &&
          staff.length === 0 && (
            <EmptyState
              icon="id-card-outline"
              title={t('staff.emptyTitle')}
              message={t('staff.emptyMessage')}
              onAdd={addMember}
            />
          )
        }
      />
      {addMember && <FloatingButton label={t('staff.newMember')} onPress={addMember} />}
    </Screen>
  );
}
