import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/basics/AppText';
import { Icon } from '../components/basics/Icon';
import { Touchable } from '../components/basics/Touchable';
import { createThemedStyles, SIZES, SPACING } from '../theme';
import type { TabParamList } from './types';

const TABS = {
  Home: { icon: 'home', labelKey: 'home.tab' },
  Quarry: { icon: 'layers', labelKey: 'terms.divisions.quarry' },
  Crusher: { icon: 'cog', labelKey: 'terms.divisions.crusher' },
  Enterprise: { icon: 'business', labelKey: 'terms.divisions.enterprise' },
  More: { icon: 'grid', labelKey: 'more.title' },
} as const satisfies Record<keyof TabParamList, unknown>;

/** Above this, the five Russian labels no longer fit in 360 points. */
const MAX_LABEL_SCALE = 1.2;

/** Unlike the stock bar, it sizes each tab by its label, so that long labels are not truncated. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const tone = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} size={24} />
            <AppText variant="tab" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  tab: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
}));
