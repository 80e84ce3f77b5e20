import { useNavigation } from '@react-navigation/native';
import { isOwner, type Member } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/states/Notice';
import type { ScreenProps } from '../../navigation/types';
import { PermissionMatrix } from './PermissionMatrix';
import { StaffDetailFooter } from './StaffDetailFooter';
import { StaffMemberLoader } from './StaffMemberLoader';
import { useMemberTexts } from './useMemberTexts';

interface MemberProps {
  member: Member;
}

function MemberRows({ member }: MemberProps): ReactElement {
  const { active, login, divisionId, hasTemporaryPassword } = member;
  const { t } = useTranslation();
  const { formatLastSync } = useMemberTexts();
  return (
    <RowGroup>
      <DetailRow
        label={t('changeLog.fields.status')}
        value={t(active ? 'staff.active' : 'staff.disabled')}
        tone={active ? 'positive' : 'negative'}
      />
      <DetailRow label={t('staff.lastSync')} value={formatLastSync(member) ?? t('staff.never')} />
      <DetailRow label={t('auth.login')} value={login} />
      {hasTemporaryPassword && (
        <DetailRow label={t('auth.password')} value={t('staff.temporary')} tone="warning" />
      )}
      {divisionId && (
        <DetailRow label={t('terms.fields.division')} value={t(`terms.divisions.${divisionId}`)} />
      )}
    </RowGroup>
  );
}

function MemberLinks({ member }: MemberProps): ReactElement {
  const { uid } = member;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const passwordLink = isOwner(member)
    ? { title: t('more.changePassword'), onPress: () => navigate('ChangePassword') }
    : { title: t('staff.resetPassword'), onPress: () => navigate('ResetPassword', { uid }) };
  return (
    <RowGroup>
      <ListRow icon="key-outline" tone="warning" {...passwordLink} />
      <ListRow
        icon="list-outline"
        title={t('staff.activity')}
        onPress={() => navigate('ChangeLog', { uid })}
      />
      <ListRow
        icon="time-outline"
        tone="textSecondary"
        title={t('staff.accountHistory')}
        onPress={() => navigate('ChangeLog', { entityId: uid })}
      />
    </RowGroup>
  );
}

function StaffDetail({ member }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const { describeAccess } = useMemberTexts();
  return (
    <Screen title={member.name} subtitle={describeAccess(member)}>
      <ScrollContent>
        <MemberRows member={member} />
        {isOwner(member) ? (
          <Notice tone="info" icon="shield-checkmark-outline" message={t('staff.ownerNotice')} />
        ) : (
          <PermissionMatrix permissions={member.permissions} />
        )}
        <MemberLinks member={member} />
      </ScrollContent>
      <StaffDetailFooter member={member} />
    </Screen>
  );
}

export function StaffDetailScreen({ route }: ScreenProps<'StaffDetail'>): ReactElement {
  return (
    <StaffMemberLoader uid={route.params.uid}>
      {(member) => <StaffDetail member={member} />}
    </StaffMemberLoader>
  );
}
