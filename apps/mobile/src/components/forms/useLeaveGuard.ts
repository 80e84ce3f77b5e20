import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../overlays/ConfirmProvider';

interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
}

/**
 * Asks before a changed form is left. A form that is being saved stays open, because its input can no longer
 * be discarded. Returns a function that lifts the guard after the save.
 */
export function useLeaveGuard({ isDirty, isSubmitting }: FormStatus): () => void {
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

  usePreventRemove(isDirty || isSubmitting, async ({ data }) => {
    if (isLifted.current || (!isSubmitting && (await confirmDiscard()))) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
