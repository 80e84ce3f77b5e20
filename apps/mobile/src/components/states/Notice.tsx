import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, RADII, SPACING, useColors } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';

const DEFAULT_ICONS = {
  info: 'information-circle-outline',
  positive: 'checkmark-circle-outline',
  warning: 'warning-outline',
  negative: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps extends PropsWithChildren {
  tone: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
}

/** A tinted message. `children` are its buttons. */
export function Notice({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const backgroundColor = getTint(useColors()[tone]);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View accessible role={tone === 'negative' ? 'alert' : undefined} aria-live="polite" style={styles.row}>
        <Icon name={icon} tone={tone} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="strong" tone={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="secondary" tone="textPrimary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.control },
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
