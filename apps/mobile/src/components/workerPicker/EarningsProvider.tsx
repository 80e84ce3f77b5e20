import { calculateEntryEarnings, getPayTerms, hasPayTerms, type VisibleWorker } from '@toshdaftar/domain';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDayWorkerIds } from '../../hooks/data/useDayWorkerIds';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useTypedNumber } from '../forms/useTypedNumber';
import { useMeasuredQuantity } from '../work/useChosenProduct';
import type { WorkFormProps } from '../work/workForm';

/** Says what a chosen worker earns from the entry. Returns `undefined` if the member may not see wages. */
type DescribeEarnings = (worker: VisibleWorker) => string | undefined;

export const EarningsContext = createContext<DescribeEarnings>(() => undefined);

/** Follows the form's quantity and trips, so that a keystroke renders only the texts that show earnings. */
export function EarningsProvider({ form, data, children }: PropsWithChildren<WorkFormProps>): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { currency } = useSession().business;
  const { formatAmount, formatCount, formatQuantity } = useFormatters();
  const [kind, division, date, workerIds] = useWatch({
    control,
    name: ['kind', 'division', 'date', 'workerIds'],
  });
  const trips = useTypedNumber({ control, name: 'trips' }, 0);
  const tonnes = useMeasuredQuantity(form)?.tonnes ?? null;
  const countedWorkerIds = useDayWorkerIds(date, data.id).data;

  const describeEarnings: DescribeEarnings = (worker) => {
    if (!hasPayTerms(worker) || !countedWorkerIds) return undefined;
    const { payBasis } = getPayTerms(worker.rateHistory, date);
    const earnings = calculateEntryEarnings(
      worker,
      { kind, division, date, workerIds, trips, tonnes },
      currency,
    );
    const amount = formatAmount(earnings?.amount ?? 0);

    if (payBasis === 'daily' || payBasis === 'monthly') {
      return countedWorkerIds.includes(worker.id)
        ? t('workerPicker.dayCounted')
        : t('workerPicker.earnsForDay', { amount });
    }
    if (!earnings) return t(`workerPicker.noEarnings.${payBasis}`);
    const { quantity } = earnings;
    const share = payBasis === 'trip' ? formatCount(quantity, 'trips') : formatQuantity(quantity, 't');
    return t('workerPicker.earnsForShare', { amount, share });
  };

  return <EarningsContext value={describeEarnings}>{children}</EarningsContext>;
}
