import type { Member } from '@toshdaftar/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryScreen } from '../../components/states/QueryScreen';
import { ServerQueryPlaceholder } from '../../components/states/ServerQueryStates';
import { useStaffMember } from '../../hooks/data/useStaff';

interface StaffMemberLoaderProps {
  uid: string;
  /** Renders the whole screen, header included. */
  children: (member: Member) => ReactNode;
}

/** Reads a member from the server, and covers the offline, loading, error and "not found" states. */
export function StaffMemberLoader({ uid, children }: StaffMemberLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useStaffMember(uid);
  const title = t('terms.entities.member');
  if (query.data !== undefined)
    return (
      <QueryScreen title={title} query={query}>
        {children}
      </QueryScreen>
    );
  return (
    <Screen title={title}>
      <ScrollContent>
        <ServerQueryPlaceholder query={query} />
      </ScrollContent>
    </Screen>
  );
}
