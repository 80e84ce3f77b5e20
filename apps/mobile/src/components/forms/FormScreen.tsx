import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { GUTTER, SPACING } from '../../theme';
import { Button } from '../basics/Button';
import { useAnnouncement } from '../basics/useAnnouncement';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { useToast } from '../overlays/ToastProvider';
import { Notice } from '../states/Notice';
import { OfflineNotice } from '../states/OfflineNotice';
import { FieldViewsContext, ScrollToEndContext } from './Field';
import type { AppForm } from './useAppForm';
import { useFormSubmission, type SubmitFields } from './useFormSubmission';
import { useLeaveGuard } from './useLeaveGuard';

/** The scroll view follows the caret. This leaves room under it for the rest of the input and its error. */
const CARET_CLEARANCE = 56;

export interface FormScreenProps<Values extends FieldValues, Fields>
  extends ScreenHeaderProps, PropsWithChildren {
  form: AppForm<Values, Fields>;
  /** What it throws is shown under its field or above the button, and the input is kept. */
  onSubmit: SubmitFields<Fields>;
  /** Defaults to going back. */
  onSaved?: () => void;
  submitLabel?: string;
  successMessage?: string;
  /** A `FormTotal`, shown beside the button. */
  total?: ReactNode;
  /** Disables the button while the phone is offline, and says why. */
  needsServer?: boolean;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_, top) => resolve(top)));
}

/** A screen of fields, with Save in a footer that stays above the keyboard. */
export function FormScreen<Values extends FieldValues, Fields>(
  props: FormScreenProps<Values, Fields>,
): ReactElement {
  const {
    form,
    onSubmit,
    onSaved,
    submitLabel,
    successMessage,
    total,
    needsServer,
    children,
    ...headerProps
  } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const showToast = useToast();
  const { isOnline } = useSyncStatus();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const liftLeaveGuard = useLeaveGuard({ isDirty, isSubmitting });
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldContainer = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<string, View>());
  const [footerHeight, setFooterHeight] = useState(0);
  const isUnavailable = needsServer && !isOnline;

  const scrollToEnd = useCallback(() => scrollView.current?.scrollToEnd({ animated: false }), []);

  const scrollToFirstField = async (fieldNames: string[]): Promise<void> => {
    const container = fieldContainer.current;
    if (!container) return;
    const views = fieldNames.flatMap((name) => fieldViews.get(name) ?? []);
    const tops = await Promise.all(views.map((view) => measureTop(view, container)));
    scrollView.current?.scrollTo({ y: Math.min(...tops) - GUTTER });
  };

  const { submitForm, formError } = useFormSubmission({
    form,
    onSubmit,
    getShownFieldNames: () => [...fieldViews.keys()],
    revealFields: scrollToFirstField,
    onSuccess: () => {
      liftLeaveGuard();
      showToast(successMessage ?? t('common.saved'));
      (onSaved ?? navigation.goBack)();
    },
  });
  useAnnouncement(formError ?? undefined);

  return (
    <Screen {...headerProps}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={fieldContainer} collapsable={false} style={styles.fields}>
          <FieldViewsContext value={fieldViews}>
            <ScrollToEndContext value={scrollToEnd}>{children}</ScrollToEndContext>
          </FieldViewsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {isUnavailable ? (
            <OfflineNotice />
          ) : (
            formError !== null && <Notice tone="negative" message={formError} />
          )}
          <View style={styles.submitRow}>
            {total ? <View style={styles.half}>{total}</View> : null}
            <View style={styles.half}>
              <Button
                label={submitLabel ?? t('common.save')}
                onPress={submitForm}
                isLoading={isSubmitting}
                isDisabled={isUnavailable}
              />
            </View>
          </View>
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, padding: GUTTER },
  submitRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  half: { flex: 1 },
});
