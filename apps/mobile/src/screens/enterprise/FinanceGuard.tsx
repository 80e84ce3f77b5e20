import { canViewFinances } from '@toshdaftar/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { useSession } from '../../hooks/data/useSession';

/** Replaces a screen of balances when the member loses Enterprise `view` while it is open. */
export function FinanceGuard({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  if (canViewFinances(useSession().member)) return children;
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title={t('enterprise.noAccessTitle')}
          message={t('enterprise.noAccessMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
