import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/basics/IconButton';
import { CheckRow } from '../../components/lists/CheckRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useSheet } from '../../hooks/useSheet';
import type { CustomerOrder } from './customerListing';

interface CustomerOrderButtonProps {
  orders: readonly CustomerOrder[];
  value: CustomerOrder;
  onChange: (order: CustomerOrder) => void;
}

export function CustomerOrderButton({ orders, value, onChange }: CustomerOrderButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet, sheetProps } = useSheet();

  const selectOrder = (order: CustomerOrder): void => {
    onChange(order);
    closeSheet();
  };

  return (
    <>
      <HeaderButton icon="swap-vertical" label={t('customers.sort')} onPress={openSheet} />
      <BottomSheet {...sheetProps} title={t('customers.sort')}>
        <RowGroup>
          {orders.map((order) => (
            <CheckRow
              key={order}
              role="radio"
              title={t(`customers.orders.${order}`)}
              lineCount={2}
              isChecked={order === value}
              onPress={() => selectOrder(order)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
