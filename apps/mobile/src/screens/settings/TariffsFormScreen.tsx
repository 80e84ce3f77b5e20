import { parseBusinessChanges, PAY_BASES, type BusinessChanges } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { MoneyField } from '../../components/forms/NumberField';
import { useAppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/states/Notice';
import { useSession } from '../../hooks/data/useSession';
import { useUpdateBusiness } from '../../hooks/data/useUpdateBusiness';
import { useFormatters } from '../../hooks/useFormatters';

export function TariffsFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { defaultRates } = useSession().business;
  const { formatNumberInput } = useFormatters();
  const updateBusiness = useUpdateBusiness();
  const rateTexts = Object.fromEntries(
    PAY_BASES.map((payBasis) => [payBasis, formatNumberInput(defaultRates?.[payBasis])]),
  );
  const form = useAppForm({ defaultRates: rateTexts }, parseBusinessChanges);

  const saveTariffs = async (changes: BusinessChanges): Promise<void> => {
    await updateBusiness.mutateAsync(changes);
  };

  return (
    <FormScreen needsServer form={form} title={t('settings.tariffs')} onSubmit={saveTariffs}>
      {PAY_BASES.map((payBasis) => (
        <MoneyField
          key={payBasis}
          control={form.control}
          name={`defaultRates.${payBasis}`}
          label={t(`terms.payBases.${payBasis}`)}
        />
      ))}
      <Notice tone="info" message={t('settings.tariffsHint')} />
    </FormScreen>
  );
}
