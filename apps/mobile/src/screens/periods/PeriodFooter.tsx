import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import type { ClosingState } from './useClosingState';
import type { PeriodClosing } from './usePeriodClosing';

interface PeriodFooterProps {
  state: ClosingState;
  runningStep: PeriodClosing['runningStep'];
  onCheck: () => void;
  onClose: () => void;
  onReopen: () => void;
}

/** "Check data" and "Close" for the selected period, or "Reopen" once it is closed. */
export function PeriodFooter({
  state,
  runningStep,
  onCheck,
  onClose,
  onReopen,
}: PeriodFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  return (
    <ScreenFooter>
      {!isOnline && <OfflineNotice />}
      {state === 'closed' ? (
        <Button
          variant="secondary"
          icon="lock-open-outline"
          label={t('periods.reopen')}
          isDisabled={!isOnline || runningStep !== null}
          onPress={onReopen}
        />
      ) : (
        <ButtonRow>
          <Button
            variant={state === 'checked' ? 'secondary' : 'primary'}
            label={t('periods.checkData')}
            isLoading={runningStep === 'check'}
            isDisabled={!isOnline || runningStep === 'close'}
            onPress={onCheck}
          />
          <Button
            icon="lock-closed-outline"
            label={t('periods.close')}
            isLoading={runningStep === 'close'}
            isDisabled={!isOnline || runningStep === 'check' || state !== 'checked'}
            onPress={onClose}
          />
        </ButtonRow>
      )}
    </ScreenFooter>
  );
}
