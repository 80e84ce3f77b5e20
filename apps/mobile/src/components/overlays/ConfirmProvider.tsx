import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { useAnnouncement } from '../basics/useAnnouncement';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks the user and resolves to the answer. Close any sheet first: it would cover the dialog. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirmation needs a ConfirmProvider above it');
  return requestConfirmation;
}

function ConfirmDialog(props: OpenConfirmation): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);

  // After a prevented swipe back on iOS the navigator restores the focus, and the keyboard would cover the buttons.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardWillShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.backdrop}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={styles.dialog}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <ScrollView style={styles.message}>
          <AppText tone="textSecondary">{message}</AppText>
        </ScrollView>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

/** The dialog is a plain overlay, because iOS would not present a native modal while a sheet is closing. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [openConfirmation, setOpenConfirmation] = useState<OpenConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const onAnswer = (isConfirmed: boolean): void => {
        setOpenConfirmation(null);
        resolve(isConfirmed);
      };
      setOpenConfirmation({ ...confirmation, onAnswer });
    });
  }, []);

  return (
    <ConfirmContext value={requestConfirmation}>
      <View aria-hidden={openConfirmation !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {openConfirmation && <ConfirmDialog {...openConfirmation} />}
    </ConfirmContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    maxHeight: '90%',
    gap: SPACING.sm,
    padding: 20,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  message: { flexGrow: 0, marginBottom: SPACING.md },
}));
