import { DIVISIONS, type Division } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toggleItem, useChoice } from '../../components/forms/ChoiceFields';
import { Field } from '../../components/forms/Field';
import type { FieldProps } from '../../components/forms/useAppForm';
import { CheckRow } from '../../components/lists/CheckRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { DIVISION_ICONS } from '../../components/records/appearance';

/** Chooses which divisions the business has. */
export function DivisionsField<Values extends FieldValues, Fields>(
  props: FieldProps<Values, Fields>,
): ReactElement {
  const { t } = useTranslation();
  const { value: divisions, error, selectValue } = useChoice<Values, Fields, Division[]>(props);
  return (
    <Field name={props.name} label={props.label} hint={props.hint} error={error}>
      <RowGroup>
        {DIVISIONS.map((division) => (
          <CheckRow
            key={division}
            {...DIVISION_ICONS[division]}
            role="checkbox"
            title={t(`terms.divisions.${division}`)}
            subtitle={t(`setup.divisionHints.${division}`)}
            lineCount={3}
            isChecked={divisions.includes(division)}
            onPress={() => selectValue(toggleItem(divisions, division))}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
