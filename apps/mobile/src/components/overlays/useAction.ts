import { useRef, useState } from 'react';

import { useErrorText } from '../../hooks/useErrorText';
import { useConfirmation, type Confirmation } from './ConfirmProvider';
import { useToast } from './ToastProvider';

interface Action {
  /** Asked first. Nothing runs if the user declines. */
  confirmation?: Confirmation;
  run: () => Promise<unknown>;
  successMessage?: string;
  onSuccess?: () => void;
}

interface ActionRunner {
  runAction: (action: Action) => Promise<void>;
  isRunning: boolean;
}

/** Runs what a button outside a form does, once at a time, and reports the outcome in a toast. */
export function useAction(): ActionRunner {
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { describeError } = useErrorText();
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because a second tap can arrive before React has disabled the button.
  const isBusy = useRef(false);

  const runConfirmedAction = async ({ run, successMessage, onSuccess }: Action): Promise<void> => {
    setIsRunning(true);
    try {
      await run();
      if (successMessage !== undefined) showToast(successMessage);
      onSuccess?.();
    } catch (error) {
      showToast(describeError(error), 'error');
    }
    setIsRunning(false);
  };

  const runAction = async (action: Action): Promise<void> => {
    if (isBusy.current) return;
    isBusy.current = true;
    if (!action.confirmation || (await requestConfirmation(action.confirmation)))
      await runConfirmedAction(action);
    isBusy.current = false;
  };

  return { runAction, isRunning };
}
