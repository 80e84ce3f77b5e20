import { getReportStatus, type Division } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../components/lists/joinDetails';
import { usePeriods } from '../../hooks/data/usePeriods';
import { useFormatters } from '../../hooks/useFormatters';

/** `March 2026 · open`. The status is left out until `divisions` and the periods have loaded. */
export function useReportSubtitle(month: string, divisions: readonly Division[] | undefined): string {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const periods = usePeriods().data;
  const status = periods && divisions && getReportStatus(periods, month, divisions);
  return joinDetails([formatMonth(month), status && t(`reports.statuses.${status}`)]);
}

/** `Quarry · March 2026`, or only the month for a figure of the whole business. */
export function useFigureSubtitle(month: string, division?: Division): string {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return joinDetails([division && t(`terms.divisions.${division}`), formatMonth(month)]);
}
