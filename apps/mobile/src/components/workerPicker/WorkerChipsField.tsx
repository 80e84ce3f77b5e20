import type { VisibleWorker } from '@toshdaftar/domain';
import { use, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Chip, ChipGroup } from '../basics/Chip';
import { Field } from '../forms/Field';
import { ShowAllChip } from '../forms/OptionFields';
import { joinDetails } from '../lists/joinDetails';
import { BottomSheet } from '../overlays/BottomSheet';
import type { WorkFormProps } from '../work/workForm';
import { EarningsContext, EarningsProvider } from './EarningsProvider';
import { useWorkerSelection } from './useWorkerSelection';
import { WorkerChecklist } from './WorkerChecklist';

const CHIP_COUNT = 3;

function getFirstWord(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns the first word of the name, unless another worker's name starts with it too. */
function getShortName(worker: VisibleWorker, workers: readonly VisibleWorker[]): string {
  const firstWord = getFirstWord(worker.name);
  const isAmbiguous = workers.some(({ id, name }) => id !== worker.id && getFirstWord(name) === firstWord);
  return isAmbiguous ? worker.name : firstWord;
}

function EarningsLine({ worker, name }: { worker: VisibleWorker; name: string }): ReactElement | null {
  const earningsText = use(EarningsContext)(worker);
  return earningsText ? <AppText variant="secondary">{joinDetails([name, earningsText])}</AppText> : null;
}

/** Asks who worked: recent workers are chips, and "All" opens the whole list. */
export function WorkerChipsField(props: WorkFormProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const division = useWatch({ control: props.form.control, name: 'division' });
  const selection = useWorkerSelection(props);
  const { workers, selectedIds, creation, error } = selection;
  const label = t('terms.fields.workers');
  const askOwnerText = workers.length === 0 && !creation ? t('records.askOwner.worker') : undefined;

  const isSelected = ({ id }: VisibleWorker): boolean => selectedIds.includes(id);
  const recentWorkers = props.data.recentEntries
    .filter((entry) => entry.division === division)
    .flatMap(({ workerIds }) => workers.filter(({ id }) => workerIds.includes(id)));
  const chipWorkers = [...new Set([...recentWorkers, ...workers])].filter(
    (worker, index) => index < CHIP_COUNT || isSelected(worker),
  );

  const showAllChip = (
    <ShowAllChip label={label} isEmpty={workers.length === 0} creation={creation} onPress={openSheet} />
  );

  return (
    <Field name="workerIds" label={label} hint={askOwnerText} error={error && (askOwnerText ?? error)}>
      <ChipGroup trailingChip={showAllChip}>
        {chipWorkers.map((worker) => (
          <Chip
            key={worker.id}
            role="checkbox"
            label={getShortName(worker, workers)}
            aria-label={worker.name}
            isSelected={isSelected(worker)}
            onPress={() => selection.toggleWorker(worker.id)}
          />
        ))}
      </ChipGroup>
      <EarningsProvider {...props}>
        {chipWorkers.filter(isSelected).map((worker) => (
          <EarningsLine key={worker.id} worker={worker} name={getShortName(worker, workers)} />
        ))}
        <BottomSheet
          {...sheetProps}
          title={t('workerPicker.title')}
          sizing="fill"
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <WorkerChecklist selection={selection} onCreateStart={closeSheet} />
          </ScrollView>
        </BottomSheet>
      </EarningsProvider>
    </Field>
  );
}
