import { useNavigation } from '@react-navigation/native';
import {
  canExportFinances,
  getCreatableDivisions,
  getDialableNumber,
  type EntryKind,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { HeaderButton } from '../../components/basics/IconButton';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { useAction } from '../../components/overlays/useAction';
import { ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { RecordMenu } from '../../components/records/RecordMenu';
import type { CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useSession } from '../../hooks/data/useSession';
import { useDevice } from '../../hooks/useDevice';
import { ReminderButton } from './ReminderButton';

interface CustomerProps {
  customer: CustomerWithDebt;
}

/** Returns whether the member may add an entry of `kind` for a customer that is neither deleted nor rejected. */
function useCanAddEntry({ deleted, isCounted }: CustomerWithDebt, kind: EntryKind): boolean {
  const { business, member } = useSession();
  return isCounted && !deleted && getCreatableDivisions(business, member, kind).length > 0;
}

/** The call button and the menu. */
export function CustomerHeaderActions({ customer }: CustomerProps): ReactElement {
  const { id, name, phoneNumber } = customer;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { runAction } = useAction();
  const device = useDevice();
  const canRefund = useCanAddEntry(customer, 'refund');
  const refundItem: MenuItem = {
    ...ENTRY_KIND_ICONS.refund,
    title: t('terms.kinds.refund'),
    subtitle: t('customers.refundHint'),
    onPress: () => navigate('RefundForm', { customerId: id }),
  };
  return (
    <>
      {phoneNumber !== null && (
        <HeaderButton
          icon="call-outline"
          label={t('customers.call', { phoneNumber })}
          onPress={() => runAction({ run: () => device.dialNumber(getDialableNumber(phoneNumber)) })}
        />
      )}
      <RecordMenu
        entity="customer"
        record={customer}
        name={name}
        extraItems={canRefund ? [refundItem] : []}
      />
    </>
  );
}

/** The buttons under the debt. */
export function CustomerShortcuts({ customer }: CustomerProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canSell = useCanAddEntry(customer, 'sale') && customer.active;
  const canRemind = customer.debt > 0 && !customer.deleted;
  if (!canSell && !canRemind) return null;
  return (
    <ButtonRow>
      {canSell && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('customers.newSale')}
          onPress={() => navigate('SaleForm', { customerId: customer.id })}
        />
      )}
      {canRemind && <ReminderButton customer={customer} />}
    </ButtonRow>
  );
}

export function CustomerFooter({ customer }: CustomerProps): ReactElement | null {
  const { id: customerId, isCounted, deleted } = customer;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canRecordPayment = useCanAddEntry(customer, 'payment_in');
  const hasStatement = canExportFinances(useSession().member) && isCounted && !deleted;
  if (!hasStatement && !canRecordPayment) return null;
  return (
    <ScreenFooter>
      <ButtonRow>
        {hasStatement && (
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('customers.statement')}
            onPress={() => navigate('Statement', { customerId })}
          />
        )}
        {canRecordPayment && (
          <Button
            label={t('customers.recordPayment')}
            onPress={() => navigate('PaymentForm', { customerId })}
          />
        )}
      </ButtonRow>
    </ScreenFooter>
  );
}
