import {
  normalizePermissions,
  parseStaffInput,
  type PermissionPreset,
  type StaffInput,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { setFormValue, useAppForm } from '../../components/forms/useAppForm';
import { FieldRow } from '../../components/work/FieldRow';
import { useSession } from '../../hooks/data/useSession';
import { useStaffWrites } from '../../hooks/data/useStaff';
import { MemberDivisionField, PermissionsField, TemporaryPasswordField } from './MemberFields';

const EMPTY_VALUES: StaffInput = {
  name: '',
  login: '',
  password: '',
  divisionId: null,
  permissions: normalizePermissions({}),
};

export function NewStaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { business } = useSession();
  const { createStaff } = useStaffWrites();
  const form = useAppForm(EMPTY_VALUES, parseStaffInput);
  const { control } = form;

  /** The division follows the preset until the owner chooses another one. */
  const suggestDivision = ({ division }: PermissionPreset, previousPreset?: PermissionPreset): void => {
    const divisionId = form.getValues('divisionId');
    const isChosenByOwner = divisionId !== null && divisionId !== previousPreset?.division;
    if (!isChosenByOwner)
      setFormValue(form, 'divisionId', business.divisions.includes(division) ? division : null);
  };

  return (
    <FormScreen
      needsServer
      form={form}
      title={t('staff.newMember')}
      submitLabel={t('staff.createAccount')}
      successMessage={t('staff.accountCreated')}
      onSubmit={createStaff}
    >
      <TextField autoFocus control={control} name="name" label={t('staff.name')} autoCapitalize="words" />
      <FieldRow minWidths={[140, 140]}>
        <TextField
          control={control}
          name="login"
          label={t('auth.login')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <MemberDivisionField control={control} name="divisionId" />
      </FieldRow>
      <TemporaryPasswordField control={control} name="password" />
      <PermissionsField control={control} name="permissions" onPresetSelect={suggestDivision} />
    </FormScreen>
  );
}
