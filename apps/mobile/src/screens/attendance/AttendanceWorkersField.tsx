import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../components/basics/Chip';
import { setFormValue } from '../../components/forms/useAppForm';
import { Stack } from '../../components/layout/Stack';
import type { WorkFormProps } from '../../components/work/workForm';
import { useWorkerSelection } from '../../components/workerPicker/useWorkerSelection';
import { WorkerChecklist } from '../../components/workerPicker/WorkerChecklist';
import { WorkerHeadingField } from '../../components/workerPicker/WorkerHeadingField';

/** The worker checklist, with a chip that ticks the whole division. It previews no earnings: those are per day. */
export function AttendanceWorkersField(props: WorkFormProps): ReactElement {
  const { t } = useTranslation();
  const division = useWatch({ control: props.form.control, name: 'division' });
  const selection = useWorkerSelection(props);
  const { workers, selectedIds } = selection;

  const divisionWorkerIds = workers.filter(({ divisionId }) => divisionId === division).map(({ id }) => id);
  const isDivisionSelected = divisionWorkerIds.every((id) => selectedIds.includes(id));

  const toggleDivision = (): void => {
    const otherIds = selectedIds.filter((id) => !divisionWorkerIds.includes(id));
    setFormValue(
      props.form,
      'workerIds',
      isDivisionSelected ? otherIds : [...otherIds, ...divisionWorkerIds],
    );
  };

  return (
    <Stack>
      <WorkerHeadingField selection={selection}>
        {divisionWorkerIds.length > 1 && (
          <ChipGroup>
            <Chip
              role="checkbox"
              icon="people-outline"
              label={t('attendance.wholeDivision', { division: t(`terms.divisions.${division}`) })}
              isSelected={isDivisionSelected}
              onPress={toggleDivision}
            />
          </ChipGroup>
        )}
      </WorkerHeadingField>
      <WorkerChecklist selection={selection} />
    </Stack>
  );
}
