import { matchesSearch, parsePlateQuery, type Entry } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../basics/Chip';
import { StepperField } from '../forms/NumberField';
import { TextField } from '../forms/TextField';
import { setFormValue } from '../forms/useAppForm';
import { Columns } from '../layout/Columns';
import { Stack } from '../layout/Stack';
import type { WorkForm } from './workForm';

interface TruckFieldsProps {
  form: WorkForm;
  suggestedPlates: readonly string[];
}

export function listDistinctPlates(entries: readonly Entry[]): string[] {
  return [...new Set(entries.flatMap(({ vehiclePlate }) => vehiclePlate ?? []))];
}

function PlateChips({ form, suggestedPlates }: TruckFieldsProps): ReactElement | null {
  const typedPlate = useWatch({ control: form.control, name: 'vehiclePlate' });
  const query = parsePlateQuery(typedPlate) ?? typedPlate;
  const plates = suggestedPlates.includes(typedPlate)
    ? suggestedPlates
    : suggestedPlates.filter((plate) => matchesSearch(plate.replace(/\s/g, ''), query));
  if (plates.every((plate) => plate === typedPlate)) return null;

  return (
    <ChipScroller>
      {plates.map((plate) => (
        <Chip
          key={plate}
          label={plate}
          isSelected={plate === typedPlate}
          onPress={() => setFormValue(form, 'vehiclePlate', plate)}
        />
      ))}
    </ChipScroller>
  );
}

/** The truck's plate, with suggestions that narrow as it is typed, and the number of trips. */
export function TruckFields(props: TruckFieldsProps): ReactElement {
  const { control } = props.form;
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Columns>
        <TextField
          control={control}
          name="vehiclePlate"
          label={t('terms.fields.truck')}
          placeholder={t('sales.platePlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <StepperField control={control} name="trips" label={t('terms.fields.trips')} />
      </Columns>
      <PlateChips {...props} />
    </Stack>
  );
}
