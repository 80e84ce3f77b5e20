import { listDuplicateWorkerIds } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { buildEntryWrite, useEntryForm, type ParsedEntry } from '../../components/entries/useEntryForm';
import { FormFieldError, type SubmitFields } from '../../components/forms/useFormSubmission';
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
    const duplicateNames = listDuplicateWorkerIds({ ...fields, id: data.id }, dayMarks).map(
      (id) => names[id],
    );
    if (duplicateNames.length > 0) {
      const message = t('attendance.duplicateMarks', { names: duplicateNames.join(', ') });
      throw new FormFieldError('workerIds', message);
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
