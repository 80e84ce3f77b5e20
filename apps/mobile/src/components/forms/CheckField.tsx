import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { CheckRow } from '../lists/CheckRow';
import { RowGroup } from '../lists/RowGroup';
import { useChoice } from './ChoiceFields';
import { Field } from './Field';
import type { FieldProps } from './useAppForm';

/** A yes-or-no choice. `hint` explains it under the label. */
export function CheckField<Values extends FieldValues, Fields>(
  props: FieldProps<Values, Fields>,
): ReactElement {
  const { value, error, selectValue } = useChoice<Values, Fields, boolean>(props);
  return (
    <Field name={props.name} error={error}>
      <RowGroup>
        <CheckRow
          role="checkbox"
          title={props.label}
          subtitle={props.hint}
          lineCount={3}
          isChecked={value}
          onPress={() => selectValue(!value)}
        />
      </RowGroup>
    </Field>
  );
}
