import type { Division } from '@toshdaftar/domain';
import { useController, useWatch } from 'react-hook-form';

import { useWorkers, type WorkerWithWages } from '../../hooks/data/useWorkers';
import { toggleItem } from '../forms/ChoiceFields';
import type { OptionCreation } from '../pickers/OptionSheet';
import { useRecordCreation } from '../pickers/useRecordCreation';
import { getSelectableRecords } from '../records/selectableRecords';
import type { WorkFormProps } from '../work/workForm';

export interface WorkerSelection {
  /** Those of the entry's division, then those without a division, then the others. */
  workers: WorkerWithWages[];
  selectedIds: string[];
  /** The entry's date, which decides each worker's pay terms. */
  date: string;
  error: string | undefined;
  toggleWorker: (id: string) => void;
  /** A worker created through it is added to the selection. */
  creation: OptionCreation | undefined;
}

function getDivisionRank({ divisionId }: WorkerWithWages, entryDivision: Division): number {
  if (divisionId === entryDivision) return 0;
  return divisionId === null ? 1 : 2;
}

export function useWorkerSelection({ form: { control }, data }: WorkFormProps): WorkerSelection {
  const { field, fieldState } = useController({ control, name: 'workerIds' });
  const [division, date] = useWatch({ control, name: ['division', 'date'] });
  const selectedIds = field.value;
  // A deactivated worker of the edited entry stays listed, so that unticking them can be undone.
  const listedIds = [...selectedIds, ...(data.entry?.workerIds ?? [])];
  const workers = getSelectableRecords(useWorkers().data, listedIds).sort(
    (left, right) => getDivisionRank(left, division) - getDivisionRank(right, division),
  );

  const toggleWorker = (id: string): void => field.onChange(toggleItem(selectedIds, id));
  const workerIds = workers.map(({ id }) => id);
  const creation = useRecordCreation('worker', workerIds, toggleWorker);

  return { workers, selectedIds, date, error: fieldState.error?.message, toggleWorker, creation };
}
