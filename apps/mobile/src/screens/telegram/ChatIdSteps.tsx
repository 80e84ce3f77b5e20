import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { Card } from '../../components/layout/Card';
import { createThemedStyles, getTint, RADII, SPACING } from '../../theme';

const STEPS = ['addBot', 'copyLink', 'copyAddress', 'sendTest'] as const;

export function ChatIdSteps(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <AppText role="heading" variant="strong">
        {t('telegram.steps.title')}
      </AppText>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="badge" tone="accentText">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="secondary" tone="textPrimary" style={styles.text}>
            {t(`telegram.steps.${step}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: getTint(colors.accentText),
  },
  text: { flex: 1, paddingTop: 3 },
}));
