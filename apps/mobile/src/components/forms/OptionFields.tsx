import type { MasterEntity } from '@toshdaftar/domain';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSheet } from '../../hooks/useSheet';
import { Chip, ChipGroup } from '../basics/Chip';
import type { IconName } from '../basics/Icon';
import { OptionSheet, type OptionCreation, type PickerOption } from '../pickers/OptionSheet';
import { useRecordCreation } from '../pickers/useRecordCreation';
import { useChoice, type ChoiceFieldProps } from './ChoiceFields';
import { Field } from './Field';
import { SelectBox } from './InputBox';

export interface OptionFieldProps<Values extends FieldValues, Fields> extends ChoiceFieldProps<
  Values,
  Fields,
  string | null
> {
  options: readonly PickerOption[];
  /** Lets a permitted member create such a record from the sheet. The new record becomes the choice. */
  entity?: MasterEntity;
}

interface ChipSelection {
  options: readonly PickerOption[];
  /** Newest first. */
  recentValues?: readonly (string | null)[];
  chipCount?: number;
}

/** Returns the recent options, filled up with the first others. The chosen one is always among them. */
function getChipOptions(
  { options, recentValues = [], chipCount = 3 }: ChipSelection,
  value: string | null,
): PickerOption[] {
  const recentOptions = recentValues.flatMap((recent) => options.filter((option) => option.value === recent));
  const rankedOptions = [...new Set([...recentOptions, ...options])];
  return rankedOptions.filter((option, index) => index < chipCount || option.value === value);
}

interface ShowAllChipProps {
  /** The field's label. */
  label: string;
  isEmpty: boolean;
  creation: OptionCreation | undefined;
  onPress: () => void;
}

/** The last chip of a field: "All", or the creation of the first option while there is none, if permitted. */
export function ShowAllChip({ label, isEmpty, creation, onPress }: ShowAllChipProps): ReactElement | null {
  const { t } = useTranslation();
  if (isEmpty) {
    if (!creation) return null;
    return <Chip role="button" icon="add" label={creation.label} onPress={() => creation.onCreate('')} />;
  }
  return (
    <Chip
      role="button"
      label={t('common.showAll')}
      aria-label={t('common.showAllOf', { label })}
      onPress={onPress}
    />
  );
}

interface OptionChoice {
  hint: string | undefined;
  error: string | undefined;
  openSheet: () => void;
  sheetProps: ComponentProps<typeof OptionSheet>;
}

/** Connects a field to its sheet of options. */
function useOptionChoice<Values extends FieldValues, Fields>(
  props: OptionFieldProps<Values, Fields>,
): OptionChoice {
  const { label, hint, options, entity } = props;
  const { t } = useTranslation();
  const { value, error, selectValue } = useChoice(props);
  const { openSheet, sheetProps } = useSheet();
  const creation = useRecordCreation(
    entity,
    options.map((option) => option.value),
    selectValue,
  );
  const hasRecords = options.some((option) => option.value !== null);
  const askOwnerText = entity && !creation && !hasRecords ? t(`records.askOwner.${entity}`) : undefined;
  return {
    // A field with a "none" option may stay empty, so it mentions the owner only in its error.
    hint: options.length === 0 ? (askOwnerText ?? hint) : hint,
    error: error && (askOwnerText ?? error),
    openSheet,
    sheetProps: { ...sheetProps, title: label, options, value, onChange: selectValue, creation },
  };
}

/** One of many options: the recent ones are chips, and "All" opens a searchable sheet. */
export function RecentChipsField<Values extends FieldValues, Fields>(
  props: OptionFieldProps<Values, Fields> & ChipSelection,
): ReactElement {
  const { name, label, options } = props;
  const { hint, error, openSheet, sheetProps } = useOptionChoice(props);
  const { value, onChange, creation } = sheetProps;

  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <ChipGroup
        trailingChip={
          <ShowAllChip label={label} isEmpty={options.length === 0} creation={creation} onPress={openSheet} />
        }
      >
        {getChipOptions(props, value).map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
      <OptionSheet {...sheetProps} />
    </Field>
  );
}

/** One of many options, shown as an input that opens a searchable sheet. */
export function LookupField<Values extends FieldValues, Fields>(
  props: OptionFieldProps<Values, Fields> & { icon: IconName; placeholder: string },
): ReactElement {
  const { name, label, options, icon, placeholder } = props;
  const { hint, error, openSheet, sheetProps } = useOptionChoice(props);
  const selectedOption = options.find(({ value }) => value === sheetProps.value);

  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <SelectBox
        label={label}
        icon={icon}
        value={selectedOption?.label}
        caption={selectedOption?.caption}
        placeholder={placeholder}
        hasError={error !== undefined}
        onPress={openSheet}
      />
      <OptionSheet {...sheetProps} />
    </Field>
  );
}
