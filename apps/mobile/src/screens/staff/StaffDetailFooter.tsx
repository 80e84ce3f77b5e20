import { useNavigation } from '@react-navigation/native';
import { isOwner, type Member } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useAction } from '../../components/overlays/useAction';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useStaffWrites } from '../../hooks/data/useStaff';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useMemberTexts } from './useMemberTexts';

function ActiveToggleButton({ member, isDisabled }: { member: Member; isDisabled: boolean }): ReactElement {
  const { uid, name, active } = member;
  const { t } = useTranslation();
  const { updateStaff } = useStaffWrites();
  const { describeLastSync } = useMemberTexts();
  const { runAction, isRunning } = useAction();

  const confirmDisable = (): Promise<void> =>
    runAction({
      confirmation: {
        title: t('staff.disableTitle', { name }),
        message: `${describeLastSync(member)}\n\n${t('staff.disableMessage')}`,
        confirmLabel: t('staff.disable'),
        isDestructive: true,
      },
      run: () => updateStaff(uid, { active: false }),
      successMessage: t('staff.accountDisabled'),
    });

  const enableMember = (): Promise<void> =>
    runAction({ run: () => updateStaff(uid, { active: true }), successMessage: t('staff.accountEnabled') });

  const buttonProps: ButtonProps = active
    ? { variant: 'destructive', icon: 'ban-outline', label: t('staff.disable'), onPress: confirmDisable }
    : {
        variant: 'secondary',
        icon: 'checkmark-circle-outline',
        label: t('staff.enable'),
        onPress: enableMember,
      };
  return <Button {...buttonProps} isLoading={isRunning} isDisabled={isDisabled} />;
}

/** Edit, and Disable or Enable for anyone but the owner. */
export function StaffDetailFooter({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  return (
    <ScreenFooter>
      {!isOnline && <OfflineNotice />}
      <ButtonRow>
        {!isOwner(member) && <ActiveToggleButton member={member} isDisabled={!isOnline} />}
        <Button
          icon="create-outline"
          label={t('common.edit')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('EditStaff', { uid: member.uid })}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
