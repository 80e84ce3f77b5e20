import {
  getRemovalGrant,
  hasGrant,
  isDateClosed,
  planAttendanceToggle,
  type AttendanceRemoval,
  type Division,
  type Entry,
  type VisibleWorker,
} from '@toshdaftar/domain';
import { useState } from 'react';

import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { useTextContext } from '../../documents/useTextContext';
import { useAttendanceWrites } from '../../hooks/data/useAttendance';
import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useSession } from '../../hooks/data/useSession';
import { useDevice } from '../../hooks/useDevice';
import { useErrorText } from '../../hooks/useErrorText';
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
  const { member } = useSession();
  const { playHaptic } = useDevice();
  const { openDetail } = useOpenRecord();
  const { describeError } = useErrorText();
  const { markDays, removeMarks } = useAttendanceWrites();
  const closedPeriodIds = useClosedPeriodIds();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  // Per date, so that a double tap is ignored while a quick tap on the next day is not.
  const [busyDates] = useState(() => new Set<string>());

  const explainRefusal = async (date: string, entryId: string, message: string): Promise<void> => {
    const opensEntry = await requestConfirmation({
      title: t('attendance.lockedTitle', { date: formatDayMonth(date) }),
      message,
      confirmLabel: t('attendance.openEntry'),
      cancelLabel: t('common.close'),
    });
    if (opensEntry) openDetail('entry', entryId);
  };

  const confirmPermanentMark = (date: string): Promise<boolean> =>
    requestConfirmation({
      title: t('attendance.permanentMark.title', { date: formatDayMonth(date) }),
      message: t('attendance.permanentMark.message', { grant: t('staff.grants.delete') }),
      confirmLabel: t('attendance.permanentMark.confirm'),
    });

  const markDay = async (date: string): Promise<void> => {
    if (!division) return showToast(t('errors.permission_denied'), 'error');
    // A closed period refuses the mark, so there is nothing to confirm.
    const needsConfirmation =
      !hasGrant(member, division, 'delete') && !isDateClosed(closedPeriodIds, division, date);
    if (needsConfirmation && !(await confirmPermanentMark(date))) return;
    await markDays({ division, workerIds: [worker.id], note: null }, { fromDate: date, toDate: date });
    playHaptic();
  };

  const unmarkDay = async (date: string, removals: readonly AttendanceRemoval[]): Promise<void> => {
    const deniedRemoval = removals.find(
      (removal) => !hasGrant(member, removal.division, getRemovalGrant(removal)),
    );
    if (deniedRemoval) {
      const message = t('attendance.missingGrant', {
        grant: t(`staff.grants.${getRemovalGrant(deniedRemoval)}`),
        division: t(`terms.divisions.${deniedRemoval.division}`),
      });
      return explainRefusal(date, deniedRemoval.entryId, message);
    }
    await removeMarks(removals);
    playHaptic();
  };

  const toggleDay = (date: string): Promise<void> => {
    const toggle = planAttendanceToggle(worker.id, date, workEntries);
    if (toggle.action === 'mark') return markDay(date);
    if (toggle.action === 'unmark') return unmarkDay(date, toggle.removals);
    const { id, kind } = toggle.otherWork;
    const message = t('attendance.lockedMessage', { name: worker.name, kind: t(`terms.kinds.${kind}`) });
    return explainRefusal(date, id, message);
  };

  return async (date) => {
    if (busyDates.has(date)) return;
    busyDates.add(date);
    await toggleDay(date).catch((error: unknown) => showToast(describeError(error), 'error'));
    busyDates.delete(date);
  };
}
