import { getCreatableDivisions, isDateClosed, type Division } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { ChipsField } from '../forms/ChoiceFields';
import { DateHeaderButton } from '../forms/DateField';
import { FormScreen, type FormScreenProps } from '../forms/FormScreen';
import { NoteField } from '../forms/NoteField';
import type { SubmitFields } from '../forms/useFormSubmission';
import { joinDetails } from '../lists/joinDetails';
import { ClosedPeriodNotice } from './ClosedPeriodNotice';
import type { EntryFormData, EntryFormValues } from './EntryFormLoader';
import { buildEntryWrite, type ParsedEntry } from './useEntryForm';

interface EntryFormFrameProps<Values extends EntryFormValues, Fields> extends Omit<
  FormScreenProps<Values, Fields>,
  'actions'
> {
  data: EntryFormData;
  onDivisionSelect?: (division: Division) => void;
}

/** A `FormScreen` with what every entry has: the date in the header, the division chips and the note. */
export function EntryFormFrame<Values extends EntryFormValues, Fields>(
  props: EntryFormFrameProps<Values, Fields>,
): ReactElement {
  const { data, onDivisionSelect, children, ...screenProps } = props;
  const { t } = useTranslation();
  const { member, business } = useSession();
  const { formatDayMonth } = useFormatters();
  const today = useToday();
  const closedPeriodIds = useClosedPeriodIds();
  // `Control` is invariant in its values, although this component reads only the common ones.
  const control = props.form.control as unknown as Control<EntryFormValues>;
  const [kind, division, date] = useWatch({ control, name: ['kind', 'division', 'date'] });

  const divisionOptions = getCreatableDivisions(business, member, kind).map((value) => ({
    value,
    label: t(`terms.divisions.${value}`),
  }));
  // The chosen division is not among the options once its grant is revoked while the form is open.
  const hasOtherDivision = divisionOptions.some(({ value }) => value !== division);
  // A back-dated entry does not appear among today's, so its toast says where it is.
  const isBackDated = !data.entry && date !== today;
  const subtitleParts = { division: t(`terms.divisions.${division}`), date: formatDayMonth(date) };

  return (
    <FormScreen
      subtitle={
        date === today ? t('entries.subtitleToday', subtitleParts) : joinDetails(Object.values(subtitleParts))
      }
      actions={<DateHeaderButton control={control} name="date" label={t('terms.fields.date')} />}
      successMessage={isBackDated ? t('entries.savedForDate', { date: formatDayMonth(date) }) : undefined}
      {...screenProps}
    >
      {isDateClosed(closedPeriodIds, division, date) && (
        <ClosedPeriodNotice division={division} date={date} message={t('entries.chooseOpenDate')} />
      )}
      {!data.entry && hasOtherDivision && (
        <ChipsField
          control={control}
          name="division"
          label={t('terms.fields.division')}
          options={divisionOptions}
          onSelect={onDivisionSelect}
        />
      )}
      {children}
      <NoteField control={control} name="note" />
    </FormScreen>
  );
}

interface EntryFormScreenProps<Values extends EntryFormValues, Fields> extends Omit<
  EntryFormFrameProps<Values, Fields>,
  'onSubmit'
> {
  /** Defaults to saving the one entry. */
  onSubmit?: SubmitFields<Fields>;
}

/** An `EntryFormFrame` for a form whose parsed values are the entry itself. */
export function EntryFormScreen<Values extends EntryFormValues, Fields extends ParsedEntry>(
  props: EntryFormScreenProps<Values, Fields>,
): ReactElement {
  const saveWrites = useSaveWrites();

  const saveEntry = async (fields: Fields): Promise<void> => {
    await saveWrites([buildEntryWrite(props.data, fields)]);
  };

  return <EntryFormFrame {...props} onSubmit={props.onSubmit ?? saveEntry} />;
}
