import { getMonth, type PeriodFindings } from '@toshdaftar/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../components/overlays/useAction';
import type { MonthPeriod } from '../../database/queries/monthPeriods';
import { getErrorCode } from '../../hooks/data/errors';
import { usePeriodWrites } from '../../hooks/data/usePeriodWrites';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';

export interface PeriodClosing {
  /** The result of the latest check made on this screen, by period id. */
  findingsById: Readonly<Record<string, PeriodFindings | undefined>>;
  runningStep: 'check' | 'close' | null;
  checkData: (period: MonthPeriod) => Promise<void>;
  approvePrices: (period: MonthPeriod, entryIds: readonly string[]) => Promise<void>;
  closePeriod: (period: MonthPeriod, onClosed: () => void) => Promise<void>;
}

/** The steps of closing a period, one at a time, with their confirmations and messages. */
export function usePeriodClosing(): PeriodClosing {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useToday());
  const writes = usePeriodWrites();
  const { runAction, isRunning } = useAction();
  const [step, setStep] = useState<'check' | 'close'>('check');
  const [findingsById, setFindingsById] = useState<PeriodClosing['findingsById']>({});

  const setFindings = (periodId: string, findings: PeriodFindings | undefined): void =>
    setFindingsById((others) => ({ ...others, [periodId]: findings }));

  const runCheck = async (periodId: string, approvedEntryIds: readonly string[] = []): Promise<void> => {
    setStep('check');
    if (approvedEntryIds.length > 0) await writes.approvePrices(approvedEntryIds);
    setFindings(periodId, await writes.checkPeriod(periodId));
  };

  const runClose = async (periodId: string): Promise<void> => {
    setStep('close');
    try {
      await writes.closePeriod(periodId);
      setFindings(periodId, undefined);
    } catch (error) {
      // Close checks again on the server, but its refusal does not list the problems.
      if (getErrorCode(error) === 'period_check_failed') await runCheck(periodId);
      throw error;
    }
  };

  const approvePrices: PeriodClosing['approvePrices'] = ({ id }, entryIds) => {
    const confirmation = {
      title: t('periods.approveAllTitle', { count: entryIds.length }),
      message: t('periods.approveAllMessage'),
      confirmLabel: t('periods.approve'),
    };
    return runAction({
      confirmation: entryIds.length > 1 ? confirmation : undefined,
      run: () => runCheck(id, entryIds),
    });
  };

  const closePeriod: PeriodClosing['closePeriod'] = ({ id, division, month }, onClosed) => {
    const periodName = { division: t(`terms.divisions.${division}`), month: formatMonth(month) };
    const confirmation = {
      title: t('periods.closeCurrentTitle'),
      message: t('periods.closeCurrentMessage', periodName),
      confirmLabel: t('more.closePeriod'),
    };
    return runAction({
      confirmation: month === currentMonth ? confirmation : undefined,
      run: () => runClose(id),
      successMessage: t('entries.periodClosed', periodName),
      onSuccess: onClosed,
    });
  };

  return {
    findingsById,
    runningStep: isRunning ? step : null,
    checkData: ({ id }) => runAction({ run: () => runCheck(id) }),
    approvePrices,
    closePeriod,
  };
}
