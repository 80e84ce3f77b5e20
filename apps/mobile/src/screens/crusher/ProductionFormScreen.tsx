import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { useEntryForm } from '../../components/entries/useEntryForm';
import { ProductField } from '../../components/work/ProductField';
import { StockAfterTotal } from '../../components/work/StockAfterTotal';
import { getInitialWorkValues } from '../../components/work/workForm';
import { WorkFormLoader, type WorkFormData } from '../../components/work/WorkFormLoader';
import { WorkerListField } from '../../components/workerPicker/WorkerListField';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { InputStoneFields } from './InputStoneFields';
import { OutputFields } from './OutputFields';

function ProductionForm({ data }: { data: WorkFormData }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const form = useEntryForm(getInitialWorkValues(data, formatters));
  const date = useWatch({ control: form.control, name: 'date' });

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t('terms.kinds.production')}
      subtitle={t('crusher.shiftSubtitle', { date: formatters.formatDayMonth(date) })}
      total={<StockAfterTotal form={form} data={data} />}
    >
      <ProductField form={form} data={data} />
      <OutputFields form={form} data={data} />
      <InputStoneFields form={form} data={data} />
      <WorkerListField form={form} data={data} />
    </EntryFormScreen>
  );
}

export function ProductionFormScreen({ route }: ScreenProps<'ProductionForm'>): ReactElement {
  return (
    <WorkFormLoader kind="production" params={route.params}>
      {(data) => <ProductionForm data={data} />}
    </WorkFormLoader>
  );
}
