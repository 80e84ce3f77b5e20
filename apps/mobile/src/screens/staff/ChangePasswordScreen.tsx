import { parsePasswordChange, type PasswordChange } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import type { SubmitFields } from '../../components/forms/useFormSubmission';
import { joinDetails } from '../../components/lists/joinDetails';
import { Notice } from '../../components/states/Notice';
import { getErrorField } from '../../hooks/data/errors';
import { useChangePassword } from '../../hooks/data/useAuth';
import { useSession } from '../../hooks/data/useSession';

const EMPTY_VALUES = { currentPassword: '', newPassword: '', repeatedPassword: '' };

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { login, name } = useSession().member;
  const { mutateAsync: changePassword } = useChangePassword();
  const form = useAppForm(EMPTY_VALUES, parsePasswordChange);
  const { control } = form;

  const rejectField = (field: keyof typeof EMPTY_VALUES, message: string): 'cancelled' => {
    form.setError(field, { message }, { shouldFocus: true });
    return 'cancelled';
  };

  const submitChange: SubmitFields<PasswordChange> = async (change) => {
    if (form.getValues('repeatedPassword') !== change.newPassword) {
      return rejectField('repeatedPassword', t('staff.passwordMismatch'));
    }
    try {
      return await changePassword(change);
    } catch (error) {
      if (getErrorField(error) !== 'currentPassword') throw error;
      return rejectField('currentPassword', t('staff.wrongPassword'));
    }
  };

  return (
    <FormScreen
      needsServer
      form={form}
      title={t('more.changePassword')}
      subtitle={joinDetails([login, name])}
      successMessage={t('staff.passwordChanged')}
      onSubmit={submitChange}
    >
      <PasswordField
        autoFocus
        control={control}
        name="currentPassword"
        label={t('staff.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('staff.newPassword')}
        hint={t('validation.password_too_short')}
        autoComplete="new-password"
      />
      <PasswordField
        control={control}
        name="repeatedPassword"
        label={t('staff.repeatedPassword')}
        autoComplete="new-password"
      />
      <Notice tone="info" message={t('staff.changeNotice')} />
    </FormScreen>
  );
}
