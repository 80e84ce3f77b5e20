import {
  DEFAULT_CURRENCY,
  DEFAULT_TIME_ZONE,
  DIVISIONS,
  isTimeZone,
  parseBusinessChanges,
  type BusinessChanges,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { useUpdateBusiness } from '../../hooks/data/useUpdateBusiness';
import { useDevice } from '../../hooks/useDevice';
import { SignOutButton } from '../auth/SignOutButton';
import { CurrencyField } from './CurrencyField';
import { DivisionsField } from './DivisionsField';

export function BusinessSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const updateBusiness = useUpdateBusiness();
  const form = useAppForm(
    { name: '', currency: DEFAULT_CURRENCY, divisions: [...DIVISIONS] },
    parseBusinessChanges,
  );
  const { control } = form;

  const saveBusiness = async (changes: BusinessChanges): Promise<void> => {
    const phoneTimeZone = device.getTimeZone();
    const timeZone = phoneTimeZone !== null && isTimeZone(phoneTimeZone) ? phoneTimeZone : DEFAULT_TIME_ZONE;
    await updateBusiness.mutateAsync({ ...changes, timeZone });
  };

  return (
    <FormScreen
      needsServer
      form={form}
      title={t('setup.title')}
      subtitle={t('setup.subtitle')}
      submitLabel={t('setup.submit')}
      onSubmit={saveBusiness}
      // The navigator shows Home by itself once the business is set up.
      onSaved={() => undefined}
    >
      <TextField control={control} name="name" label={t('setup.name')} autoCapitalize="words" />
      <CurrencyField
        control={control}
        name="currency"
        label={t('setup.currency')}
        hint={t('setup.currencyHint')}
      />
      <DivisionsField control={control} name="divisions" label={t('setup.divisions')} />
      <SignOutButton />
    </FormScreen>
  );
}
