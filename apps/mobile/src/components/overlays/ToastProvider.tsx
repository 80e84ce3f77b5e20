import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../hooks/useDevice';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';

const TOAST_STYLES = {
  success: { icon: 'checkmark-circle', tone: 'positive', durationMs: 2200 },
  error: { icon: 'alert-circle', tone: 'negative', durationMs: 6000 },
} as const;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

type ToastType = keyof typeof TOAST_STYLES;
type ShowToast = (message: string, type?: ToastType) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that reports an action's outcome with a short message and a light haptic. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast needs a ToastProvider above it');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const device = useDevice();
  const [toast, setToast] = useState<{ message: string; type: ToastType } | null>(null);

  const showToast = useCallback<ShowToast>(
    (message, type = 'success') => {
      setToast({ message, type });
      device.playHaptic();
      AccessibilityInfo.announceForAccessibility(message);
    },
    [device],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_STYLES[toast.type].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Icon name={TOAST_STYLES[toast.type].icon} tone={TOAST_STYLES[toast.type].tone} />
          <AppText variant="control" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
