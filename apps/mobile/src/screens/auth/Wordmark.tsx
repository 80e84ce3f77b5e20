import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { Logo } from '../../components/basics/Logo';
import { SPACING } from '../../theme';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Logo />
      <AppText role="heading" variant="summary" allowFontScaling={false} style={styles.name}>
        Toshdaftar
      </AppText>
      <AppText variant="label" tone="accentText" style={styles.tagline}>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center' },
  name: { marginTop: SPACING.md, letterSpacing: -0.5 },
  tagline: { letterSpacing: 2 },
});
