import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';

interface PeriodStepperProps {
  label: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: 1 | -1) => void;
}

/** A month or year between two arrows. */
export function PeriodStepper({ label, hasPrevious, hasNext, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        tone="accentText"
        label={t('common.earlier')}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <AppText variant="heading" aria-live="polite">
        {label}
      </AppText>
      <IconButton
        icon="chevron-forward"
        tone="accentText"
        label={t('common.later')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
