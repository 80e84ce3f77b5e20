import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';

// Like the phone's own title bars, the header hardly grows with the font size: Russian titles fill 360 points.
const MAX_TITLE_SCALE = 1;
const MAX_SUBTITLE_SCALE = 1.1;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** `HeaderButton`s. */
  actions?: ReactNode;
}

function useIsPushedScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== key);
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBackButton = useIsPushedScreen();

  return (
    <View
      style={[styles.header, { paddingTop: insets.top + SPACING.sm }, hasBackButton && styles.withBackButton]}
    >
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          tone="textPrimary"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={MAX_SUBTITLE_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 2,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  withBackButton: { paddingLeft: SPACING.xs },
  titles: { flex: 1, minHeight: 46, justifyContent: 'center' },
}));
