import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { HeaderButton } from '../basics/IconButton';
import { DateSheet } from '../pickers/DateSheet';
import { useChoice, type ChoiceFieldProps } from './ChoiceFields';
import { Field } from './Field';
import { SelectBox } from './InputBox';

type DateFieldProps<Values extends FieldValues, Fields> = Omit<
  ChoiceFieldProps<Values, Fields, string>,
  'options'
>;

export function DateField<Values extends FieldValues, Fields>(
  props: DateFieldProps<Values, Fields>,
): ReactElement {
  const { name, label, hint } = props;
  const { formatDate } = useFormatters();
  const { value, error, selectValue } = useChoice(props);
  const { openSheet, sheetProps } = useSheet();
  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <SelectBox label={label} value={formatDate(value)} hasError={error !== undefined} onPress={openSheet} />
      <DateSheet {...sheetProps} title={label} value={value} onChange={selectValue} />
    </Field>
  );
}

/** A form's date as the calendar button of its header. */
export function DateHeaderButton<Values extends FieldValues, Fields>(
  props: DateFieldProps<Values, Fields>,
): ReactElement {
  const { value, selectValue } = useChoice(props);
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <HeaderButton icon="calendar-outline" label={props.label} onPress={openSheet} />
      <DateSheet {...sheetProps} title={props.label} value={value} onChange={selectValue} />
    </>
  );
}
