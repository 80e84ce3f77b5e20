import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip, ChipGroup } from '../basics/Chip';
import { SegmentedControl, type Option } from '../basics/SegmentedControl';
import { Field } from './Field';
import type { FieldProps } from './useAppForm';

export interface ChoiceFieldProps<Values extends FieldValues, Fields, Value> extends FieldProps<
  Values,
  Fields
> {
  options: readonly Option<Value>[];
  /** Called after the user's choice is stored in the form. */
  onSelect?: (value: Value) => void;
}

interface Choice<Value> {
  value: Value;
  error: string | undefined;
  selectValue: (value: Value) => void;
}

export function useChoice<Values extends FieldValues, Fields, Value>({
  control,
  name,
  onSelect,
}: Omit<ChoiceFieldProps<Values, Fields, Value>, 'options'>): Choice<Value> {
  const { field, fieldState } = useController({ control, name });
  const selectValue = (value: Value): void => {
    if (value === field.value) return;
    field.onChange(value);
    onSelect?.(value);
  };
  return { value: field.value, error: fieldState.error?.message, selectValue };
}

/** One of a few options that are short enough to share a line. */
export function SegmentField<Values extends FieldValues, Fields, Value extends string>(
  props: ChoiceFieldProps<Values, Fields, Value>,
): ReactElement {
  const { name, label, hint, options } = props;
  const { value, error, selectValue } = useChoice(props);
  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={selectValue} />
    </Field>
  );
}

/** One of a few options. */
export function ChipsField<Values extends FieldValues, Fields, Value extends string | null>(
  props: ChoiceFieldProps<Values, Fields, Value>,
): ReactElement {
  const { name, label, hint, options } = props;
  const { value, error, selectValue } = useChoice(props);
  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Any of a few options. Its form value is an array. */
export function MultiChipsField<Values extends FieldValues, Fields>(
  props: Omit<ChoiceFieldProps<Values, Fields, string>, 'onSelect'>,
): ReactElement {
  const { name, label, hint, options } = props;
  const { value, error, selectValue } = useChoice<Values, Fields, string[]>(props);
  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => selectValue(toggleItem(value, option.value))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
