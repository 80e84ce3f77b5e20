import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../forms/Field';
import { SectionHeader } from '../layout/SectionHeader';
import { Stack } from '../layout/Stack';
import type { WorkFormProps } from '../work/workForm';
import { EarningsProvider } from './EarningsProvider';
import { useWorkerSelection } from './useWorkerSelection';
import { WorkerChecklist } from './WorkerChecklist';

/** Asks who worked, with the whole list in the form. For work that a crew does. */
export function WorkerListField(props: WorkFormProps): ReactElement {
  const { t } = useTranslation();
  const selection = useWorkerSelection(props);
  const count = selection.selectedIds.length;
  return (
    <Stack>
      {/* The field holds only the heading, so that its error is above the list instead of under it. */}
      <Field name="workerIds" error={selection.error}>
        <SectionHeader
          title={t('workerPicker.title')}
          caption={count > 0 ? t('workerPicker.chosenCount', { count }) : undefined}
        />
      </Field>
      <EarningsProvider {...props}>
        <WorkerChecklist selection={selection} />
      </EarningsProvider>
    </Stack>
  );
}
