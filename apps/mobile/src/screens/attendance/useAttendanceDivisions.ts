import { getCreatableDivisions, type Division, type Worker } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/basics/SegmentedControl';
import { useSession } from '../../hooks/data/useSession';

interface AttendanceDivisions {
  /** The divisions in which the member may mark days. */
  divisionOptions: Option<Division>[];
  /** The worker's own division where permitted, or Enterprise for a worker without one. */
  defaultDivision: Division | undefined;
}

export function useAttendanceDivisions(worker?: Pick<Worker, 'divisionId'>): AttendanceDivisions {
  const { t } = useTranslation();
  const { member, business } = useSession();
  const divisions = getCreatableDivisions(business, member, 'attendance');
  const workerDivision = worker?.divisionId ?? 'enterprise';
  return {
    divisionOptions: divisions.map((division) => ({
      value: division,
      label: t(`terms.divisions.${division}`),
    })),
    defaultDivision: divisions.includes(workerDivision) ? workerDivision : divisions[0],
  };
}
