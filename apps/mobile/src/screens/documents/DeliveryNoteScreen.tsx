import type { ReactElement } from 'react';

import { SummaryCard } from '../../components/layout/SummaryCard';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { QueryScreen } from '../../components/states/QueryScreen';
import {
  buildDeliveryNoteContent,
  describeDeliveryNote,
  listDeliveryFields,
} from '../../documents/deliveryNoteContent';
import { useTextContext } from '../../documents/useTextContext';
import { useDeliveryNote } from '../../hooks/data/useDocuments';
import type { ScreenProps } from '../../navigation/types';
import { usePriceText } from '../sales/usePriceText';
import { DocumentScreen } from './DocumentScreen';

export function DeliveryNoteScreen({ route }: ScreenProps<'DeliveryNote'>): ReactElement {
  const context = useTextContext();
  const { t, formatAmount, formatQuantity, currencyLabel } = context;
  const { formatUnitPrice } = usePriceText();
  const title = t('entries.deliveryNote');

  return (
    <QueryScreen title={title} query={useDeliveryNote(route.params.entryId)}>
      {(note) => (
        <DocumentScreen
          title={title}
          subtitle={describeDeliveryNote(note, context)}
          hasPendingChanges={note.hasPendingChanges}
          loadData={() => note}
          buildContent={buildDeliveryNoteContent}
        >
          <SummaryCard
            label={t('common.total')}
            value={formatAmount(note.amount)}
            unit={currencyLabel}
            details={[
              { label: t('terms.fields.quantity'), value: formatQuantity(note.qty, note.unit) },
              { label: t('terms.fields.price'), value: formatUnitPrice(note.price, note.unit) },
            ]}
          />
          <RowGroup>
            <DetailRow label={t('terms.entities.product')} value={note.productName} />
            {listDeliveryFields(note, context).map((field) => (
              <DetailRow key={field.label} {...field} />
            ))}
          </RowGroup>
        </DocumentScreen>
      )}
    </QueryScreen>
  );
}
