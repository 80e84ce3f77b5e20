import { listMarkedWorkerIds } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { buildEntryWrite, useEntryForm, type ParsedEntry } from '../../components/entries/useEntryForm';
import type { SubmitFields } from '../../components/forms/useFormSubmission';
import { getInitialWorkValues } from '../../components/work/workForm';
import type { WorkFormData } from '../../components/work/WorkFormLoader';
import { WorkerListField } from '../../components/workerPicker/WorkerListField';
import { useAttendanceEntries } from '../../hooks/data/useAttendance';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useFormatters } from '../../hooks/useFormatters';

/** Edits or fixes one attendance entry. */
export function EditAttendanceForm({ data }: { data: WorkFormData }): ReactElement {
  const { t } = useTranslation();
  const names = useRecordNames();
  const saveWrites = useSaveWrites();
  const form = useEntryForm(getInitialWorkValues(data, useFormatters()));
  const date = useWatch({ control: form.control, name: 'date' });
  const dayMarks = useAttendanceEntries({ fromDate: date, toDate: date }).data ?? [];

  const saveUnlessDuplicate: SubmitFields<ParsedEntry> = async (fields) => {
    const markedIds = listMarkedWorkerIds(
      dayMarks.filter(({ id }) => id !== data.id),
      date,
    );
    const duplicateNames = fields.workerIds.filter((id) => markedIds.includes(id)).map((id) => names[id]);
    if (duplicateNames.length > 0) {
      form.setError('workerIds', {
        message: t('attendance.duplicateMarks', { names: duplicateNames.join(', ') }),
      });
      return 'cancelled';
    }
    await saveWrites([buildEntryWrite(data, fields)]);
  };

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t('terms.kinds.attendance')}
      onSubmit={saveUnlessDuplicate}
    >
      <WorkerListField form={form} data={data} />
    </EntryFormScreen>
  );
}
