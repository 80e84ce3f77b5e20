import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme';
import { AppText } from '../basics/AppText';
import { Figure } from '../basics/Figure';

interface FormTotalProps {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
}

/** The live figure beside a form's Save button. */
export function FormTotal({ label, ...figureProps }: FormTotalProps): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <AppText variant="secondary" numberOfLines={1}>
        {label}
      </AppText>
      <Figure variant="metric" {...figureProps} />
    </View>
  );
}
