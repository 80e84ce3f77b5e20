import { getPeriodId, parseReopening } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { joinDetails } from '../../components/lists/joinDetails';
import { Notice } from '../../components/states/Notice';
import { usePeriodWrites } from '../../hooks/data/usePeriodWrites';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';

export function ReopenPeriodScreen({ route }: ScreenProps<'ReopenPeriod'>): ReactElement {
  const { division, month } = route.params;
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { reopenPeriod } = usePeriodWrites();
  const form = useAppForm({ reason: '' }, parseReopening);

  return (
    <FormScreen
      needsServer
      form={form}
      title={t('periods.reopenTitle')}
      subtitle={joinDetails([t(`terms.divisions.${division}`), formatMonth(month)])}
      submitLabel={t('periods.reopenTitle')}
      successMessage={t('periods.reopened')}
      onSubmit={({ reason }) => reopenPeriod(getPeriodId(division, month), reason)}
    >
      <Notice tone="warning" icon="lock-open-outline" message={t('periods.reopenNotice')} />
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('terms.fields.reason')}
        hint={t('periods.reasonHint')}
      />
    </FormScreen>
  );
}
