import { normalizeSearchText } from '@toshdaftar/domain';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { Stack } from '../../components/layout/Stack';
import { Notice } from '../../components/states/Notice';
import { useCustomers } from '../../hooks/data/useCustomers';

/** Points out another customer whose name reads the same, in either alphabet. Namesakes can still be saved. */
export function CustomerNameField<Values extends FieldValues, Fields>({
  customerId,
  ...fieldProps
}: TextFieldProps<Values, Fields> & { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const customers = useCustomers().data;
  const typedName: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const namesBySearchText = useMemo(
    () =>
      new Map(
        customers?.filter(({ id }) => id !== customerId).map(({ name }) => [normalizeSearchText(name), name]),
      ),
    [customers, customerId],
  );
  const existingName = namesBySearchText.get(normalizeSearchText(typedName));
  return (
    <Stack gap="sm">
      <TextField {...fieldProps} autoCapitalize="words" autoCorrect={false} />
      {existingName !== undefined && (
        <Notice tone="warning" message={t('customers.duplicateName', { name: existingName })} />
      )}
    </Stack>
  );
}
