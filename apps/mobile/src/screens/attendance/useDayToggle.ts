import { planAttendanceToggle, type Division, type Entry, type VisibleWorker } from '@toshdaftar/domain';

import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { useAction } from '../../components/overlays/useAction';
import { useTextContext } from '../../documents/useTextContext';
import { useAttendanceWrites } from '../../hooks/data/useAttendance';
import { useDevice } from '../../hooks/useDevice';
import { useOpenRecord } from '../../hooks/useOpenRecord';

/**
 * Returns the handler of a tap on a day of the worker's calendar.
 * @param division The division of a new mark. Without one, days can only be unmarked.
 */
export function useDayToggle(
  worker: VisibleWorker,
  workEntries: readonly Entry[],
  division: Division | undefined,
): (date: string) => Promise<void> {
  const { t, formatDayMonth } = useTextContext();
  const { playHaptic } = useDevice();
  const { openDetail } = useOpenRecord();
  const { runAction } = useAction();
  const { markDays, removeMarks } = useAttendanceWrites();
  const requestConfirmation = useConfirmation();

  const explainOtherWork = async ({ id, kind, date }: Entry): Promise<void> => {
    const opensEntry = await requestConfirmation({
      title: t('attendance.lockedTitle', { date: formatDayMonth(date) }),
      message: t('attendance.lockedMessage', { name: worker.name, kind: t(`terms.kinds.${kind}`) }),
      confirmLabel: t('attendance.openEntry'),
      cancelLabel: t('common.close'),
    });
    if (opensEntry) openDetail('entry', id);
  };

  return async (date) => {
    const toggle = planAttendanceToggle(worker.id, date, workEntries);
    if (toggle.action === 'refuse') {
      await explainOtherWork(toggle.otherWork);
    } else if (toggle.action === 'unmark') {
      await runAction({ run: () => removeMarks(toggle.removals), onSuccess: playHaptic });
    } else if (division) {
      const fields = { division, workerIds: [worker.id], note: null };
      await runAction({
        run: () => markDays(fields, { fromDate: date, toDate: date }),
        onSuccess: playHaptic,
      });
    }
  };
}
