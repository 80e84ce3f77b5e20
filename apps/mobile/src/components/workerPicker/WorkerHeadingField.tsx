import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../forms/Field';
import { SectionHeader } from '../layout/SectionHeader';
import type { WorkerSelection } from './useWorkerSelection';

/** The heading of a `WorkerChecklist`. It is the form's field, so that its error is above the list. */
export function WorkerHeadingField({
  selection,
  children,
}: PropsWithChildren<{ selection: WorkerSelection }>): ReactElement {
  const { t } = useTranslation();
  const count = selection.selectedIds.length;
  return (
    <Field name="workerIds" error={selection.error}>
      <SectionHeader
        title={t('workerPicker.title')}
        caption={count > 0 ? t('workerPicker.chosenCount', { count }) : undefined}
      />
      {children}
    </Field>
  );
}
