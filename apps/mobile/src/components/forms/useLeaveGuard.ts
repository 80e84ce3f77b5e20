import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../overlays/ConfirmProvider';

/** Asks before a screen with unsaved input is left. Returns a function that lifts the guard after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLifted = useRef(false);

  const confirmDiscard = (): Promise<boolean> =>
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discardConfirm'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLifted.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
