import { parseBusinessChanges, type BusinessChanges } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { LookupField } from '../../components/forms/OptionFields';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { useEntries } from '../../hooks/data/useEntries';
import { useSession } from '../../hooks/data/useSession';
import { useUpdateBusiness } from '../../hooks/data/useUpdateBusiness';
import { CurrencyField } from '../setup/CurrencyField';
import { DivisionsField } from '../setup/DivisionsField';
import { useTimeZoneOptions } from './useTimeZoneOptions';

function BusinessForm({ hasEntries }: { hasEntries: boolean }): ReactElement {
  const { t } = useTranslation();
  const { name, currency, timeZone, divisions } = useSession().business;
  const updateBusiness = useUpdateBusiness();
  const timeZoneOptions = useTimeZoneOptions();
  const form = useAppForm({ name, currency, timeZone, divisions }, parseBusinessChanges);
  const { control } = form;
  const currencyProps = {
    control,
    name: 'currency',
    label: t('setup.currency'),
    hint: t('setup.currencyHint'),
  } as const;

  const saveBusiness = async (changes: BusinessChanges): Promise<void> => {
    await updateBusiness.mutateAsync(changes);
  };

  return (
    <FormScreen needsServer form={form} title={t('settings.business')} onSubmit={saveBusiness}>
      <TextField control={control} name="name" label={t('setup.name')} autoCapitalize="words" />
      {hasEntries ? (
        <TextField {...currencyProps} icon="lock-closed-outline" editable={false} />
      ) : (
        <CurrencyField {...currencyProps} />
      )}
      <LookupField
        control={control}
        name="timeZone"
        icon="time-outline"
        label={t('settings.timeZone')}
        placeholder={t('settings.timeZone')}
        hint={t('settings.timeZoneHint')}
        options={timeZoneOptions}
      />
      <DivisionsField
        control={control}
        name="divisions"
        label={t('setup.divisions')}
        hint={t('settings.divisionsHint')}
      />
    </FormScreen>
  );
}

export function BusinessFormScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('settings.business')} query={useEntries({})}>
      {(newestEntries) => <BusinessForm hasEntries={newestEntries.length > 0} />}
    </FormLoader>
  );
}
