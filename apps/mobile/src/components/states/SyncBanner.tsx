import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSessionState } from '../../hooks/data/useSession';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { getTint, GUTTER, SIZES, SPACING, useColors } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import type { IconAppearance } from '../basics/IconTile';
import { Touchable } from '../basics/Touchable';

/** The banner does not scroll away, so it grows no more than the header above it. */
const MAX_TEXT_SCALE = 1.1;

function useConnectionProblem(): string | null {
  const { t } = useTranslation();
  const { isOnline, isServerReachable, errorCode } = useSyncStatus();
  if (!isOnline) return t('queue.offline');
  if (!isServerReachable) return t('queue.serverUnreachable');
  return errorCode === null ? null : t('queue.syncFailed');
}

function useBannerContent(): (IconAppearance & { text: string }) | null {
  const { t } = useTranslation();
  const session = useSessionState();
  const connectionProblem = useConnectionProblem();
  const { pendingCount, rejectedCount, unreadableCount, isClockWrong } = useSyncStatus();
  const problemCount = rejectedCount + unreadableCount;

  const text = [
    connectionProblem,
    connectionProblem !== null && pendingCount > 0 && t('queue.pendingCount', { count: pendingCount }),
    problemCount > 0 && t('queue.rejectedCount', { count: problemCount }),
    isClockWrong && t('queue.clockWrong'),
  ]
    .filter(Boolean)
    .join(' · ');

  if (problemCount > 0) return { icon: 'alert-circle-outline', tone: 'negative', text };
  if (connectionProblem !== null) return { icon: 'cloud-offline-outline', tone: 'warning', text };
  if (isClockWrong) return { icon: 'time-outline', tone: 'warning', text };
  if (session.status === 'signed_in' && !session.firstSync.isComplete) {
    return { icon: 'cloud-download-outline', tone: 'info', text: t('auth.firstSyncTitle') };
  }
  return null;
}

/** Appears under every header while the phone is offline or an entry needs attention. It opens the queue. */
export function SyncBanner(): ReactElement | null {
  const colors = useColors();
  const navigation = useNavigation();
  const route = useRoute();
  const content = useBannerContent();
  if (!content) return null;

  const { icon, tone, text } = content;
  const canOpenQueue = route.name !== 'Queue' && route.name !== 'BusinessSetup';
  return (
    <Touchable
      aria-live="polite"
      disabled={!canOpenQueue}
      onPress={() => navigation.navigate('Queue')}
      style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon name={icon} tone={tone} size={18} />
      <AppText variant="badge" tone={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
        {text}
      </AppText>
      {canOpenQueue && <Icon name="chevron-forward" tone={tone} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1, fontSize: 13 },
});
