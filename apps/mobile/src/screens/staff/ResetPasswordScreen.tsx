import { parseStaffChanges, type Member } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { useAppForm } from '../../components/forms/useAppForm';
import { joinDetails } from '../../components/lists/joinDetails';
import { Notice } from '../../components/states/Notice';
import { useStaffWrites } from '../../hooks/data/useStaff';
import type { ScreenProps } from '../../navigation/types';
import { TemporaryPasswordField } from './MemberFields';
import { StaffMemberLoader } from './StaffMemberLoader';

function ResetPasswordForm({ member: { uid, name, login } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { updateStaff } = useStaffWrites();
  const form = useAppForm({ password: '' }, parseStaffChanges);

  return (
    <FormScreen
      needsServer
      form={form}
      title={t('staff.resetPassword')}
      subtitle={joinDetails([login, name])}
      submitLabel={t('staff.resetPassword')}
      successMessage={t('staff.passwordReset')}
      onSubmit={(changes) => updateStaff(uid, changes)}
    >
      <TemporaryPasswordField autoFocus control={form.control} name="password" />
      <Notice tone="info" message={t('staff.resetNotice')} />
    </FormScreen>
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  return (
    <StaffMemberLoader uid={route.params.uid}>
      {(member) => <ResetPasswordForm member={member} />}
    </StaffMemberLoader>
  );
}
