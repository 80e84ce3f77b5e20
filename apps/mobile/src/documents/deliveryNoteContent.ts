import type { DeliveryNote } from '@toshdaftar/domain';

import type { DocumentContent, LabelledValue, TextContext } from './content';

/** `No. 3F9A-12C4 of 05.03.2026` */
export function describeDeliveryNote(
  { reference, date }: DeliveryNote,
  { t, formatDate }: TextContext,
): string {
  return t('documents.deliveryNote.subtitle', { reference, date: formatDate(date) });
}

/** Returns who takes the load and how, leaving out what the sale does not record. */
export function listDeliveryFields(note: DeliveryNote, context: TextContext): LabelledValue[] {
  const { t, formatNumber, formatQuantity } = context;
  const fields = [
    { label: t('terms.entities.customer'), value: note.customerName ?? t('terms.walkInBuyer') },
    { label: t('terms.fields.division'), value: t(`terms.divisions.${note.division}`) },
    { label: t('terms.fields.truck'), value: note.vehiclePlate ?? '' },
    { label: t('terms.fields.trips'), value: note.trips ? formatNumber(note.trips) : '' },
    { label: t('documents.deliveryNote.weight'), value: note.tonnes ? formatQuantity(note.tonnes, 't') : '' },
    {
      label: t('terms.fields.payment'),
      value: t(note.isPaid ? 'documents.deliveryNote.paid' : 'terms.onCredit'),
    },
  ];
  return fields.filter(({ value }) => value !== '');
}

export function buildDeliveryNoteContent(note: DeliveryNote, context: TextContext): DocumentContent {
  const { t, formatAmount, formatMoney, formatQuantity, currencyLabel } = context;
  const { productName, qty, unit, price, amount } = note;
  return {
    title: t('entries.deliveryNote'),
    subtitle: describeDeliveryNote(note, context),
    fileNameParts: [note.reference, note.date],
    fields: listDeliveryFields(note, context),
    columns: [
      { label: t('terms.entities.product'), type: 'text' },
      { label: t('terms.fields.quantity'), type: 'number' },
      { label: `${t('terms.fields.price')}, ${currencyLabel}`, type: 'number' },
      { label: `${t('terms.fields.amount')}, ${currencyLabel}`, type: 'number' },
    ],
    rows: [{ cells: [productName, formatQuantity(qty, unit), formatAmount(price), formatAmount(amount)] }],
    result: { label: t('common.total'), value: formatMoney(amount) },
    signatories: [
      t('documents.deliveryNote.releasedBy'),
      t('documents.deliveryNote.driver'),
      t('documents.deliveryNote.receivedBy'),
    ],
  };
}
