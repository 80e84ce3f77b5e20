import { useNavigation } from '@react-navigation/native';
import type { PeriodKey } from '@toshdaftar/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { MonthPeriod } from '../../database/queries/monthPeriods';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { PeriodCard } from './PeriodCard';
import { PeriodFooter } from './PeriodFooter';
import { useClosingState } from './useClosingState';
import type { PeriodClosing } from './usePeriodClosing';

interface PeriodListProps {
  periods: readonly MonthPeriod[];
  selectedPeriod: MonthPeriod;
  closing: PeriodClosing;
  onSelect: (period: PeriodKey) => void;
}

/** Calls `onReturn` when the owner comes back from another screen. */
function useReturnToScreen(onReturn: () => void): void {
  const navigation = useNavigation();
  const handleFocus = useEffectEvent(onReturn);
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}

/** The divisions of one month, and the footer that acts on the selected one. */
export function PeriodList({ periods, selectedPeriod, closing, onSelect }: PeriodListProps): ReactElement {
  const { division, month } = selectedPeriod;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const findings = closing.findingsById[selectedPeriod.id];
  const state = useClosingState(selectedPeriod, findings);

  // The owner has probably fixed a record, so the listed findings are out of date.
  useReturnToScreen(() => {
    if (findings && isOnline && state !== 'closed') void closing.checkData(selectedPeriod);
  });

  const selectNextPeriod = (): void => {
    const nextPeriod = periods.find((period) => period.status !== 'closed' && period.division !== division);
    if (nextPeriod) onSelect(nextPeriod);
  };

  return (
    <>
      <ScrollContent>
        {periods.map((period) => (
          <PeriodCard
            key={period.id}
            period={period}
            closing={closing}
            isSelected={period.division === division}
            onSelect={() => onSelect(period)}
          />
        ))}
        <AppText variant="secondary" align="center" aria-live="polite">
          {t(`periods.hints.${state}`, { division: t(`terms.divisions.${division}`) })}
        </AppText>
      </ScrollContent>
      <PeriodFooter
        state={state}
        runningStep={closing.runningStep}
        onCheck={() => closing.checkData(selectedPeriod)}
        onClose={() => closing.closePeriod(selectedPeriod, selectNextPeriod)}
        onReopen={() => navigation.navigate('ReopenPeriod', { division, month })}
      />
    </>
  );
}
