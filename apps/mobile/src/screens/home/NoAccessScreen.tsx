import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { useRefresh } from '../../hooks/data/useRefresh';
import { useSession } from '../../hooks/data/useSession';

/** Takes the place of Home for a member with no grant at all. */
export function NoAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, business } = useSession();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <Screen title={business.name} subtitle={member.name}>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title={t('auth.noAccessTitle')}
          message={t('auth.noAccessMessage')}
          action={{ label: t('auth.checkAgain'), icon: 'refresh', onPress: refresh, isLoading: isRefreshing }}
        />
      </ScrollContent>
    </Screen>
  );
}
