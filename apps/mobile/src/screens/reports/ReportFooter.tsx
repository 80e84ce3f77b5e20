import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { SendReportButton } from '../telegram/SendReportButton';

export function ReportFooter({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isOnline } = useSyncStatus();
  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('reports.exportCsv')}
          onPress={() => navigate('Export', { dataset: 'report', month })}
        />
        {/* The key discards the results of another month. */}
        <SendReportButton key={month} month={month} />
      </ButtonRow>
      {!isOnline && (
        <AppText variant="secondary" align="center">
          {t('telegram.needsConnection')}
        </AppText>
      )}
    </ScreenFooter>
  );
}
