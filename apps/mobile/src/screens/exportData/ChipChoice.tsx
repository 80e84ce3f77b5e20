import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '../../components/basics/Chip';
import type { Option } from '../../components/basics/SegmentedControl';
import { Field } from '../../components/forms/Field';

interface ChipChoiceProps<Value> {
  label: string;
  hint?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A labelled choice of one chip, outside a form. */
export function ChipChoice<Value>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChipChoiceProps<Value>): ReactElement {
  return (
    <Field name={label} label={label} hint={hint}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
