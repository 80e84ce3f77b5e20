import { canViewFinances, getStockUnit, type Entry, type MasterEntity } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../components/lists/DetailRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { RowGroup } from '../../components/lists/RowGroup';
import { useProduct } from '../../hooks/data/useProducts';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';

/** Every field that the entry has. A row that names a record opens it. */
export function EntryFieldRows({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const names = useRecordNames();
  const { openDetail } = useOpenRecord();
  const hasFinances = canViewFinances(useSession().member);
  const { formatAmount, formatDate, formatNumber, formatQuantity, getUnitSymbol } = useFormatters();
  const inputProduct = useProduct(entry.inputProductId).data;
  const inputUnit = inputProduct && getStockUnit(inputProduct);
  const { kind, qty, unit, price, tonnes, bagKg, trips, inputQty, expenseCategory, workerIds } = entry;

  const renderRow = (label: string, value: string | false | null | undefined): ReactElement | null =>
    value ? <DetailRow label={label} value={value} /> : null;

  const renderLink = (
    entity: MasterEntity,
    id: string | null | undefined,
    label: string = t(`terms.entities.${entity}`),
  ): ReactElement | null => {
    if (!id || names[id] === undefined) return null;
    const hasDetail = hasFinances || entity === 'customer' || entity === 'product';
    return (
      <DetailRow
        label={label}
        value={names[id]}
        onPress={hasDetail ? () => openDetail(entity, id) : undefined}
      />
    );
  };

  return (
    <RowGroup>
      {renderRow(t('terms.fields.date'), formatDate(entry.date))}
      {renderLink('customer', entry.customerId)}
      {renderLink('product', entry.productId)}
      {renderRow(t('terms.fields.quantity'), qty !== null && unit && formatQuantity(qty, unit))}
      {renderRow(
        t('terms.fields.bagKg'),
        unit === 'bag' && bagKg !== null && `${formatNumber(bagKg)} ${t('terms.kilogram')}`,
      )}
      {renderRow(
        t('terms.fields.tonnes'),
        tonnes !== null && (unit !== 't' || tonnes !== qty) && formatQuantity(tonnes, 't'),
      )}
      {renderRow(
        t('terms.fields.price'),
        price !== null &&
          unit &&
          t('entries.pricePerUnit', { price: formatAmount(price), unit: getUnitSymbol(unit) }),
      )}
      {renderRow(
        t('terms.fields.inputProduct'),
        inputQty !== null &&
          inputUnit &&
          joinDetails([inputProduct.name, formatQuantity(inputQty, inputUnit)]),
      )}
      {renderRow(t('terms.fields.category'), expenseCategory && t(`terms.categories.${expenseCategory}`))}
      {renderRow(
        t('terms.fields.payment'),
        kind === 'sale' && entry.accountId === null && t('terms.onCredit'),
      )}
      {renderLink(
        'account',
        entry.accountId,
        kind === 'transfer' ? t('terms.fields.fromAccount') : undefined,
      )}
      {renderLink('account', entry.toAccountId, t('terms.fields.toAccount'))}
      {renderLink('loan', entry.loanId)}
      {workerIds.length === 1
        ? renderLink('worker', workerIds[0])
        : renderRow(t('terms.fields.workers'), workerIds.map((id) => names[id]).join(', '))}
      {renderRow(t('terms.fields.truck'), entry.vehiclePlate)}
      {renderRow(t('terms.fields.trips'), trips !== null && formatNumber(trips))}
      {renderRow(t('terms.fields.reason'), entry.reason)}
      {renderRow(t('terms.fields.note'), entry.note)}
    </RowGroup>
  );
}
