import type { EntryKind } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { useEntryForm } from '../../components/entries/useEntryForm';
import { SegmentField } from '../../components/forms/ChoiceFields';
import { setFormValue } from '../../components/forms/useAppForm';
import { ProductField } from '../../components/work/ProductField';
import { QuantityField } from '../../components/work/QuantityField';
import { StockAfterTotal } from '../../components/work/StockAfterTotal';
import { listDistinctPlates, TruckFields } from '../../components/work/TruckFields';
import { useChosenProduct, useMeasuredQuantity } from '../../components/work/useChosenProduct';
import {
  acceptsServices,
  getInitialWorkValues,
  getProductValues,
  requiresProduct,
  setProductValues,
  type WorkFormProps,
} from '../../components/work/workForm';
import { WorkFormLoader, type WorkFormData } from '../../components/work/WorkFormLoader';
import { WorkerListField } from '../../components/workerPicker/WorkerListField';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { OPERATION_KINDS } from './operationKinds';

function OperationKindField({ form }: Pick<WorkFormProps, 'form'>): ReactElement {
  const { t } = useTranslation();
  const product = useChosenProduct(form)?.product;

  const applyKind = (kind: EntryKind): void => {
    if (product && !product.tracksStock && !acceptsServices(kind)) {
      setProductValues(form, getProductValues(undefined, null));
    }
    // The quantity field is hidden in this case, and a hidden quantity would fail validation.
    if (form.getValues('productId') === null && !requiresProduct(kind)) setFormValue(form, 'qty', '');
    form.clearErrors(['productId', 'qty']);
  };

  return (
    <SegmentField
      control={form.control}
      name="kind"
      label={t('quarry.operationType')}
      options={OPERATION_KINDS.map((value) => ({ value, label: t(`quarry.operations.${value}`) }))}
      onSelect={applyKind}
    />
  );
}

function QuantityWithTonnesField(props: WorkFormProps): ReactElement {
  const { formatQuantity } = useFormatters();
  const quantity = useMeasuredQuantity(props.form);
  const hint = quantity && quantity.unit !== 't' ? `= ${formatQuantity(quantity.tonnes, 't')}` : undefined;
  return <QuantityField {...props} hint={hint} />;
}

function QuarryOperationForm({ data }: { data: WorkFormData }): ReactElement {
  const { t } = useTranslation();
  const form = useEntryForm(getInitialWorkValues(data, useFormatters()));
  const [kind, productId] = useWatch({ control: form.control, name: ['kind', 'productId'] });

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t(data.entry ? `terms.kinds.${kind}` : 'quarry.newOperation')}
      total={kind === 'extraction' && <StockAfterTotal form={form} data={data} />}
    >
      {!data.entry && <OperationKindField form={form} />}
      <ProductField form={form} data={data} />
      {(requiresProduct(kind) || productId !== null) && <QuantityWithTonnesField form={form} data={data} />}
      <TruckFields form={form} suggestedPlates={listDistinctPlates(data.recentEntries)} />
      <WorkerListField form={form} data={data} />
    </EntryFormScreen>
  );
}

export function QuarryOperationFormScreen({ route }: ScreenProps<'QuarryOperationForm'>): ReactElement {
  return (
    <WorkFormLoader kind={route.params?.kind ?? 'extraction'} params={route.params}>
      {(data) => <QuarryOperationForm data={data} />}
    </WorkFormLoader>
  );
}
