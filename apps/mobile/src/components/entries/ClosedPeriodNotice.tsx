import { getMonth, type Division } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../states/Notice';

interface ClosedPeriodNoticeProps {
  division: Division;
  date: string;
  message: string;
}

export function ClosedPeriodNotice({ division, date, message }: ClosedPeriodNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const title = t('entries.periodClosed', {
    division: t(`terms.divisions.${division}`),
    month: formatMonth(getMonth(date)),
  });
  return <Notice tone="warning" icon="lock-closed-outline" title={title} message={message} />;
}
