import {
  DIVISIONS,
  findPermissionPreset,
  hasAnyGrant,
  PERMISSION_PRESETS,
  toggleGrant,
  type Division,
  type PermissionPreset,
  type Permissions,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../components/basics/Chip';
import { useChoice } from '../../components/forms/ChoiceFields';
import { Field } from '../../components/forms/Field';
import { SelectField } from '../../components/forms/SelectField';
import { PasswordField } from '../../components/forms/TextField';
import type { FieldProps } from '../../components/forms/useAppForm';
import { Stack } from '../../components/layout/Stack';
import { useSession } from '../../hooks/data/useSession';
import { PermissionMatrix } from './PermissionMatrix';

type MemberFieldProps<Values extends FieldValues, Fields> = Omit<FieldProps<Values, Fields>, 'label'>;

export function MemberDivisionField<Values extends FieldValues, Fields>(
  props: MemberFieldProps<Values, Fields>,
): ReactElement {
  const { t } = useTranslation();
  const { business } = useSession();
  const selectedDivision: Division | null = useWatch({ control: props.control, name: props.name });
  const divisions = DIVISIONS.filter(
    (division) => business.divisions.includes(division) || division === selectedDivision,
  );
  const options = [
    { value: null, label: t('staff.noDivision') },
    ...divisions.map((value) => ({ value, label: t(`terms.divisions.${value}`) })),
  ];
  return <SelectField {...props} label={t('terms.fields.division')} options={options} />;
}

/** It is someone else's password, so the phone is not asked to fill it in or remember it. */
export function TemporaryPasswordField<Values extends FieldValues, Fields>(
  props: MemberFieldProps<Values, Fields> & { autoFocus?: boolean },
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...props}
      label={t('staff.temporaryPassword')}
      hint={t('staff.temporaryPasswordHint')}
      autoComplete="off"
      importantForAutofill="no"
    />
  );
}

interface PermissionsFieldProps<Values extends FieldValues, Fields> extends MemberFieldProps<Values, Fields> {
  onPresetSelect?: (preset: PermissionPreset, previousPreset: PermissionPreset | undefined) => void;
}

/** The presets and the matrix. */
export function PermissionsField<Values extends FieldValues, Fields>({
  onPresetSelect,
  ...fieldProps
}: PermissionsFieldProps<Values, Fields>): ReactElement {
  const { t } = useTranslation();
  const label = t('staff.permissions');
  const {
    value: permissions,
    error,
    selectValue,
  } = useChoice<Values, Fields, Permissions>({ ...fieldProps, label });
  const selectedPreset = findPermissionPreset(permissions);
  const hint = t(hasAnyGrant({ role: 'staff', permissions }) ? 'staff.enterpriseHint' : 'staff.noGrantsHint');

  const selectPreset = (preset: PermissionPreset): void => {
    selectValue(preset.permissions);
    onPresetSelect?.(preset, selectedPreset);
  };

  return (
    <Field name={fieldProps.name} label={label} hint={hint} error={error}>
      <Stack>
        <ChipScroller>
          {PERMISSION_PRESETS.map((preset) => (
            <Chip
              key={preset.name}
              label={t(`staff.presets.${preset.name}`)}
              isSelected={preset === selectedPreset}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </ChipScroller>
        <PermissionMatrix
          permissions={permissions}
          onToggle={(division, grant) => selectValue(toggleGrant(permissions, division, grant))}
        />
      </Stack>
    </Field>
  );
}
