import type { ReactElement } from 'react';

import { Stack } from '../layout/Stack';
import type { WorkFormProps } from '../work/workForm';
import { EarningsProvider } from './EarningsProvider';
import { useWorkerSelection } from './useWorkerSelection';
import { WorkerChecklist } from './WorkerChecklist';
import { WorkerHeadingField } from './WorkerHeadingField';

/** Asks who worked, with the whole list in the form. For work that a crew does. */
export function WorkerListField(props: WorkFormProps): ReactElement {
  const selection = useWorkerSelection(props);
  return (
    <Stack>
      <WorkerHeadingField selection={selection} />
      <EarningsProvider {...props}>
        <WorkerChecklist selection={selection} />
      </EarningsProvider>
    </Stack>
  );
}
