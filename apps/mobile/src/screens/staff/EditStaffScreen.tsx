import { isOwner, parseStaffChanges, type Member } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { useStaffWrites } from '../../hooks/data/useStaff';
import type { ScreenProps } from '../../navigation/types';
import { MemberDivisionField, PermissionsField } from './MemberFields';
import { StaffMemberLoader } from './StaffMemberLoader';

function EditStaffForm({ member }: { member: Member }): ReactElement {
  const { uid, name, login, divisionId, permissions } = member;
  const { t } = useTranslation();
  const { updateStaff } = useStaffWrites();
  const form = useAppForm({ name, divisionId, permissions }, parseStaffChanges);
  const { control } = form;

  return (
    <FormScreen
      needsServer
      form={form}
      title={t(`terms.roles.${member.role}`)}
      subtitle={login}
      onSubmit={(changes) => updateStaff(uid, changes)}
    >
      <TextField control={control} name="name" label={t('staff.name')} autoCapitalize="words" />
      <MemberDivisionField control={control} name="divisionId" hint={t('staff.divisionHint')} />
      {!isOwner(member) && <PermissionsField control={control} name="permissions" />}
    </FormScreen>
  );
}

export function EditStaffScreen({ route }: ScreenProps<'EditStaff'>): ReactElement {
  return (
    <StaffMemberLoader uid={route.params.uid}>
      {(member) => <EditStaffForm member={member} />}
    </StaffMemberLoader>
  );
}
