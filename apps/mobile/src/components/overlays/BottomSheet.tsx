import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Modal, PanResponder, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, RADII, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';
import { useSheetKeyboard } from './useSheetKeyboard';

const ENTRY_OFFSET = 120;
const CLOSE_DRAG_DISTANCE = 80;
/** Keeps the title near the size of a screen's own. */
const MAX_TITLE_SCALE = 1.1;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  /** Buttons that stay under the content. */
  footer?: ReactNode;
  /** `fit` scrolls content of any height. `fill` takes the whole screen, for content with its own list. */
  sizing?: 'fit' | 'fill';
}

function animateToRest(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: 200,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

function SheetPanel({ title, footer, sizing = 'fit', onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useEffect(() => animateToRest(offset), [offset]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy }) => (dy > CLOSE_DRAG_DISTANCE ? onClose() : animateToRest(offset)),
        onPanResponderTerminate: () => animateToRest(offset),
      }),
    [offset, onClose],
  );

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        sizing === 'fill' && styles.fill,
        { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
      ]}
    >
      <View {...dragResponder.panHandlers}>
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
      {sizing === 'fill' ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </Animated.View>
  );
}

/**
 * Its children mount each time it opens. It closes on the backdrop, a downward drag and Android's back button.
 * iOS cannot present a sheet while a sibling sheet is closing, so render a second sheet inside the first.
 */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { isOpen, onClose, title } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSheetKeyboard(isOpen);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.barBackground,
  },
  fill: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBorder,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingLeft: GUTTER },
  title: { flex: 1, marginVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
