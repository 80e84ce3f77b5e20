import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { CenteredPage } from '../../components/layout/CenteredPage';
import { Stack } from '../../components/layout/Stack';
import { Notice } from '../../components/states/Notice';
import { useRefresh } from '../../hooks/data/useRefresh';
import { useSessionState } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useColors } from '../../theme';
import { SignOutButton } from './SignOutButton';
import { Wordmark } from './Wordmark';

/** Shown until every record is on the phone, so that no partial total is taken for a final one. */
export function FirstSyncScreen(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const session = useSessionState();
  const { formatCount } = useFormatters();
  const { isRefreshing, refresh } = useRefresh();
  if (session.status !== 'signed_in') return null;
  const { recordCount, errorCode } = session.firstSync;

  return (
    <CenteredPage>
      <Wordmark />
      <Stack gap="sm">
        <AppText variant="heading" align="center">
          {t('auth.firstSyncTitle')}
        </AppText>
        {recordCount > 0 && (
          <AppText variant="metric" tone="accentText" align="center">
            {formatCount(recordCount, 'entries')}
          </AppText>
        )}
        <AppText variant="secondary" align="center">
          {t('auth.firstSyncMessage')}
        </AppText>
      </Stack>
      {errorCode === null ? (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accentText} />
      ) : (
        <Stack>
          <Notice tone="negative" message={`${t(`errors.${errorCode}`)} ${t('auth.firstSyncResumes')}`} />
          <Button icon="refresh" label={t('common.retry')} onPress={refresh} isLoading={isRefreshing} />
          <SignOutButton />
        </Stack>
      )}
    </CenteredPage>
  );
}
