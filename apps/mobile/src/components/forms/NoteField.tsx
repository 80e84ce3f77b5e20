import { use, useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../basics/Button';
import { ScrollToEndContext } from './Field';
import { TextField } from './TextField';
import type { FieldProps } from './useAppForm';

/** An optional note, as the last field of a form. It stays a link until it is needed. */
export function NoteField<Values extends FieldValues, Fields>(
  props: Omit<FieldProps<Values, Fields>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const isEmpty = useWatch({ control: props.control, name: props.name }) === '';
  const [isExpanded, setIsExpanded] = useState(!isEmpty);
  const scrollToEnd = use(ScrollToEndContext);

  if (!isExpanded) {
    return (
      <Button
        variant="link"
        icon="create-outline"
        label={t('common.addNote')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  // The input is taller than the link that it replaces, and would reach under the footer.
  return (
    <TextField
      {...props}
      multiline
      autoFocus={isEmpty}
      onLayout={isEmpty ? scrollToEnd : undefined}
      label={t('terms.fields.note')}
    />
  );
}
