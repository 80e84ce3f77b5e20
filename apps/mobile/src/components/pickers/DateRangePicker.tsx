import { moveRangeEnd, type DateRange } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { Field } from '../forms/Field';
import { SelectBox } from '../forms/InputBox';
import { FieldRow } from '../work/FieldRow';
import { DateSheet } from './DateSheet';

interface DateRangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  maxDayCount?: number;
}

function RangeEndPicker(props: DateRangePickerProps & { end: keyof DateRange }): ReactElement {
  const { range, end, onChange, maxDayCount } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
  const label = t(`common.${end}`);
  return (
    <Field name={end} label={label}>
      <SelectBox label={label} value={formatDate(range[end])} onPress={openSheet} />
      <DateSheet
        {...sheetProps}
        title={label}
        value={range[end]}
        onChange={(date) => onChange(moveRangeEnd(range, end, date, maxDayCount))}
      />
    </Field>
  );
}

/** A first and a last date. Picking one moves the other if needed, so the range is always valid. */
export function DateRangePicker(props: DateRangePickerProps): ReactElement {
  return (
    <FieldRow minWidths={[140, 140]}>
      <RangeEndPicker {...props} end="fromDate" />
      <RangeEndPicker {...props} end="toDate" />
    </FieldRow>
  );
}
