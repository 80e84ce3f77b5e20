import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/basics/SegmentedControl';
import { useSession } from '../../hooks/data/useSession';
import { useDevice } from '../../hooks/useDevice';

// Hermes cannot list the IANA time zones, so the choice is those of the region and the phone's own.
const REGIONAL_TIME_ZONES = [
  ['Asia/Tashkent', 'tashkent'],
  ['Asia/Samarkand', 'samarkand'],
  ['Asia/Almaty', 'almaty'],
  ['Asia/Bishkek', 'bishkek'],
  ['Asia/Dushanbe', 'dushanbe'],
  ['Asia/Ashgabat', 'ashgabat'],
  ['Europe/Moscow', 'moscow'],
  ['Asia/Yekaterinburg', 'yekaterinburg'],
  ['Asia/Novosibirsk', 'novosibirsk'],
] as const;

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns the time zones to choose from, named by city. That of the business is always among them. */
export function useTimeZoneOptions(): Option[] {
  const { t } = useTranslation();
  const businessTimeZone = useSession().business.timeZone;
  const phoneTimeZone = useDevice().getTimeZone() ?? businessTimeZone;
  const regionalOptions = REGIONAL_TIME_ZONES.map(([value, city]) => ({
    value,
    label: t(`settings.cities.${city}`),
  }));
  const otherOptions = [...new Set([businessTimeZone, phoneTimeZone])]
    .filter((timeZone) => !regionalOptions.some(({ value }) => value === timeZone))
    .map((value) => ({ value, label: getCityName(value) }));
  return [...otherOptions, ...regionalOptions];
}
