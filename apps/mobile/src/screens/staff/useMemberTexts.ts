import {
  findPermissionPreset,
  getDateInTimeZone,
  getGrantedDivisions,
  isOwner,
  type Member,
} from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/data/useSession';
import { useLastSyncedAt } from '../../hooks/data/useSyncStatus';
import { useFormatters } from '../../hooks/useFormatters';

interface MemberTexts {
  /** The role, the preset that the permissions match, or else the divisions that the member can view. */
  describeAccess: (member: Member) => string;
  /** `Today, 14:05`, or `null` if the member has never synced. */
  formatLastSync: (member: Member) => string | null;
  /** `Last sync: today, 14:05` */
  describeLastSync: (member: Member) => string;
}

export function useMemberTexts(): MemberTexts {
  const { t } = useTranslation();
  const { member: viewer, business } = useSession();
  const ownLastSyncedAt = useLastSyncedAt();
  const { formatRelativeDate, formatTime } = useFormatters();

  const describeAccess = (member: Member): string => {
    if (isOwner(member)) return t('terms.roles.owner');
    const preset = findPermissionPreset(member.permissions);
    if (preset) return t(`staff.presets.${preset.name}`);
    const divisionNames = getGrantedDivisions(member, 'view').map((division) =>
      t(`terms.divisions.${division}`),
    );
    return divisionNames.join(', ') || t('staff.noAccess');
  };

  const formatLastSync = (member: Member): string | null => {
    // A phone reports its sync only afterwards, so the server's time for the viewer is one sync behind.
    const lastSyncedAt = member.uid === viewer.uid ? ownLastSyncedAt : member.lastSyncedAt;
    if (lastSyncedAt === null) return null;
    const date = getDateInTimeZone(new Date(lastSyncedAt), business.timeZone);
    return `${formatRelativeDate(date)}, ${formatTime(lastSyncedAt)}`;
  };

  const describeLastSync = (member: Member): string => {
    const time = formatLastSync(member)?.replace(/^./, (initial) => initial.toLowerCase());
    return time === undefined ? t('staff.neverSynced') : t('staff.lastSyncAt', { time });
  };

  return { describeAccess, formatLastSync, describeLastSync };
}
