import { formatMoney } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { SegmentedControl } from '../../components/basics/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useToast } from '../../components/overlays/ToastProvider';
import type { CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useDevice } from '../../hooks/useDevice';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { LANGUAGE_OPTIONS } from '../../i18n/createI18n';

/** Shows a polite reminder of the debt, in the language that the customer reads, and hands it to the share sheet. */
export function ReminderButton({ customer }: { customer: CustomerWithDebt }): ReactElement {
  const { t } = useTranslation();
  const { business } = useSession();
  const { formatDate, language: memberLanguage } = useFormatters();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const showToast = useToast();
  const { describeError } = useErrorText();
  const device = useDevice();
  const today = useToday();
  const [language, setLanguage] = useState(memberLanguage);

  const text = t('customers.reminder.text', {
    lng: language,
    customer: customer.name,
    business: business.name,
    date: formatDate(today),
    amount: formatMoney(customer.debt, business.currency, language),
  });
  // iOS would not present the share sheet while this sheet is closing, so it closes afterwards.
  // The button is never busy, because iOS leaves the promise pending if the user cancels inside the chosen app.
  const shareReminder = (): Promise<void> =>
    device
      .shareText(text)
      .catch((error: unknown) => showToast(describeError(error), 'error'))
      .finally(closeSheet);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="chatbubble-ellipses-outline"
        label={t('customers.reminder.open')}
        onPress={openSheet}
      />
      <BottomSheet
        {...sheetProps}
        title={t('customers.reminder.title')}
        footer={<Button icon="share-outline" label={t('customers.reminder.share')} onPress={shareReminder} />}
      >
        <SegmentedControl
          label={t('more.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        <Card>
          <AppText selectable>{text}</AppText>
        </Card>
      </BottomSheet>
    </>
  );
}
