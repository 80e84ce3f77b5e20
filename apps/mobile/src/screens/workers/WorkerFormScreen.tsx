import {
  acceptsNewEntries,
  DIVISIONS,
  parseWorkerFields,
  PAY_BASES,
  type PayBasis,
  type WorkerFields,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { MoneyField, SignedMoneyField } from '../../components/forms/NumberField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { setFormValue, useAppForm } from '../../components/forms/useAppForm';
import { FormFieldError } from '../../components/forms/useFormSubmission';
import { RecordFormLoader, type RecordFormData } from '../../components/records/RecordFormLoader';
import { getErrorCode, getErrorField } from '../../hooks/data/errors';
import { buildRecordWrite } from '../../hooks/data/formWrites';
import { useQueue } from '../../hooks/data/useQueue';
import { useRecordUsage } from '../../hooks/data/useRecordUsage';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useWorker, type WorkerWithWages } from '../../hooks/data/useWorkers';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';

const DEFAULT_PAY_BASIS: PayBasis = 'daily';

function WorkerForm({ data }: { data: RecordFormData<WorkerWithWages> }): ReactElement {
  const { record: worker, initialName, title } = data;
  const { t } = useTranslation();
  const { business } = useSession();
  const { formatNumberInput } = useFormatters();
  const today = useToday();
  const saveWrites = useSaveWrites();
  const isOpeningLocked = useRecordUsage('worker', worker?.id).data?.hasClosedEntries;
  // A fix corrects the latest of the rejected pay terms.
  const rejectedChange = useQueue()
    .items.filter(
      ({ record, status, effectiveFrom }) =>
        record.id === worker?.id && status !== 'pending' && effectiveFrom,
    )
    .at(-1);

  /** The worker's own rate on their current basis, and otherwise the default tariff. */
  const getSuggestedRate = (basis: PayBasis): string =>
    formatNumberInput(basis === worker?.payBasis ? worker.rate : business.defaultRates?.[basis]);

  const initialPayBasis = worker?.payBasis ?? DEFAULT_PAY_BASIS;
  const form = useAppForm(
    {
      name: worker?.name ?? initialName,
      divisionId: worker?.divisionId ?? null,
      payBasis: initialPayBasis,
      rate: getSuggestedRate(initialPayBasis),
      effectiveFrom: rejectedChange?.effectiveFrom ?? today,
      openingUnpaid: formatNumberInput(worker?.openingUnpaid || null),
      active: worker?.active ?? true,
    },
    (values) => parseWorkerFields(values, today),
  );
  const { control } = form;
  const payBasis = useWatch({ control, name: 'payBasis' });

  const divisionOptions = DIVISIONS.filter(
    (division) => acceptsNewEntries(business, division) || division === worker?.divisionId,
  ).map((division) => ({ value: division, label: t(`terms.divisions.${division}`) }));

  const suggestRate = (newPayBasis: PayBasis): void => {
    const isRateTyped = !['', getSuggestedRate(payBasis)].includes(form.getValues('rate'));
    if (!isRateTyped) setFormValue(form, 'rate', getSuggestedRate(newPayBasis));
  };

  const saveWorker = async (fields: WorkerFields): Promise<void> => {
    const hasNewTerms =
      fields.payBasis !== worker?.payBasis ||
      fields.rate !== worker.rate ||
      form.getValues('effectiveFrom') !== today;
    try {
      // `effectiveFrom` applies only to the terms that are sent with it.
      await saveWrites([buildRecordWrite('worker', data, fields, hasNewTerms ? ['payBasis', 'rate'] : [])]);
    } catch (error) {
      // The refusal of a locked opening figure has the same code, but names its field.
      const changesClosedWages =
        getErrorCode(error) === 'period_closed' && getErrorField(error) === undefined;
      if (!changesClosedWages || !hasNewTerms || !worker?.isCounted) throw error;
      throw new FormFieldError('effectiveFrom', t('workers.closedRateDate'));
    }
  };

  return (
    <FormScreen form={form} title={title} onSubmit={saveWorker}>
      <TextField
        control={control}
        name="name"
        label={t('workers.name')}
        autoCapitalize="words"
        autoFocus={!worker}
      />
      <SelectField
        control={control}
        name="divisionId"
        label={t('terms.fields.division')}
        options={[{ value: null, label: t('terms.noDivision') }, ...divisionOptions]}
      />
      <SelectField
        control={control}
        name="payBasis"
        label={t('workers.payBasis')}
        options={PAY_BASES.map((basis) => ({ value: basis, label: t(`terms.payBases.${basis}`) }))}
        onSelect={suggestRate}
      />
      <MoneyField
        control={control}
        name="rate"
        label={t('workers.rate')}
        hint={t(`workers.rateHints.${payBasis}`)}
      />
      {worker?.isCounted && (
        <DateField
          control={control}
          name="effectiveFrom"
          label={t('workers.effectiveFrom')}
          hint={t('workers.effectiveFromHint')}
        />
      )}
      <SignedMoneyField
        control={control}
        name="openingUnpaid"
        label={t('workers.openingUnpaid')}
        hint={t(isOpeningLocked ? 'records.openingLocked' : 'workers.openingUnpaidHint')}
        placeholder="0"
        editable={!isOpeningLocked}
      />
    </FormScreen>
  );
}

export function WorkerFormScreen({ route }: ScreenProps<'WorkerForm'>): ReactElement {
  return (
    <RecordFormLoader entity="worker" params={route.params} query={useWorker(route.params?.id)}>
      {(data) => <WorkerForm data={data} />}
    </RecordFormLoader>
  );
}
