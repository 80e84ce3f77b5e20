import { getCreatableDivisions, groupBy, type Entry } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/layout/SectionHeader';
import { joinDetails } from '../../components/lists/joinDetails';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { getSelectableRecords } from '../../components/records/selectableRecords';
import { useCustomers } from '../../hooks/data/useCustomers';
import { useRecentEntries } from '../../hooks/data/useEntries';
import { useProducts } from '../../hooks/data/useProducts';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';

const SEARCHED_SALE_COUNT = 40;
const ROW_COUNT = 3;

/** Returns the newest sale of each recent customer, product and truck, the member's own sales first. */
export function useRepeatableSales(): Entry[] {
  const { member, business } = useSession();
  const divisions = getCreatableDivisions(business, member, 'sale');
  const customers = getSelectableRecords(useCustomers().data, []);
  const products = getSelectableRecords(useProducts().data, []);
  const { data: recentSales = [] } = useRecentEntries({
    kind: 'sale',
    division: divisions.length === 1 ? divisions[0] : undefined,
    limit: SEARCHED_SALE_COUNT,
  });

  const sales = recentSales
    .filter(({ division }) => divisions.includes(division))
    .filter(({ productId }) => products.some(({ id }) => id === productId))
    .filter(({ customerId }) => customerId === null || customers.some(({ id }) => id === customerId));
  const ownSales = sales.filter(({ createdBy }) => createdBy === member.uid);
  const groups = groupBy([...ownSales, ...sales], ({ customerId, productId, vehiclePlate }) =>
    [customerId, productId, vehiclePlate].join(),
  );
  return [...groups.values()].flatMap((group) => group.slice(0, 1)).slice(0, ROW_COUNT);
}

interface RepeatSaleRowsProps {
  sales: readonly Entry[];
  onSelect: (sale: Entry) => void;
}

export function RepeatSaleRows({ sales, onSelect }: RepeatSaleRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatQuantity } = useFormatters();
  const names = useRecordNames();
  return (
    <>
      <SectionHeader title={t('sales.repeatTitle')} />
      <RowGroup>
        {sales.map((sale) => (
          <ListRow
            key={sale.id}
            icon="repeat"
            tone="textSecondary"
            title={sale.customerId ? (names[sale.customerId] ?? '') : t('terms.walkInBuyer')}
            // Rows may differ only in the plate, so a long product name must not push it out.
            subtitle={joinDetails([sale.vehiclePlate, sale.productId && names[sale.productId]])}
            value={formatQuantity(sale.qty ?? 0, sale.unit ?? 't')}
            caption={`× ${formatAmount(sale.price ?? 0)}`}
            onPress={() => onSelect(sale)}
          />
        ))}
      </RowGroup>
    </>
  );
}
