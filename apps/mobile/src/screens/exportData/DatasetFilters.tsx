import { getGrantedDivisions } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '../../components/forms/Field';
import { Card } from '../../components/layout/Card';
import { MonthStepper } from '../../components/pickers/MonthStepper';
import { hasDateRange, type ExportSelection } from '../../csv/datasets';
import { useSession } from '../../hooks/data/useSession';
import { RADII, SPACING } from '../../theme';
import { ChipChoice } from './ChipChoice';
import { PeriodFilter } from './PeriodFilter';

interface FilterProps {
  selection: ExportSelection;
  onChange: (changes: Partial<ExportSelection>) => void;
}

function DivisionFilter({ selection, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const divisions = getGrantedDivisions(useSession().member, 'export');
  const values = divisions.length > 1 ? [null, ...divisions] : divisions;
  return (
    <ChipChoice
      label={t('terms.fields.division')}
      options={values.map((value) => ({
        value,
        label: t(value ? `terms.divisions.${value}` : 'common.all'),
      }))}
      value={selection.division ?? values[0]}
      onChange={(division) => onChange({ division })}
    />
  );
}

function MonthFilter({ selection, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field name="month" label={t('exportData.month')}>
      <Card style={styles.stepper}>
        <MonthStepper month={selection.month} onMonthChange={(month) => onChange({ month })} />
      </Card>
    </Field>
  );
}

/** The filters that the selected dataset has. */
export function DatasetFilters(props: FilterProps): ReactElement {
  const { selection, onChange } = props;
  const { dataset } = selection;
  return (
    <>
      {dataset === 'entry' && <DivisionFilter {...props} />}
      {hasDateRange(dataset) && (
        <PeriodFilter range={selection.range} onChange={(range) => onChange({ range })} />
      )}
      {dataset === 'report' && <MonthFilter {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: SPACING.xs, borderRadius: RADII.control },
});
