import { addMonths, getMonth, MIN_DATE } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { HeaderButton } from '../basics/IconButton';
import { Touchable } from '../basics/Touchable';
import { BottomSheet } from '../overlays/BottomSheet';
import { PeriodStepper } from './PeriodStepper';

interface MonthChoiceProps {
  value: string;
  onChange: (month: string) => void;
}

function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

function MonthGrid({ value, onChange }: MonthChoiceProps): ReactElement {
  const styles = useStyles();
  const currentMonth = getMonth(useToday());
  const { formatMonth, formatMonthName } = useFormatters();
  const [year, setYear] = useState(getYear(value));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));

  return (
    <>
      <PeriodStepper
        label={String(year)}
        hasPrevious={year > getYear(MIN_DATE)}
        hasNext={year < getYear(currentMonth)}
        onStep={(direction) => setYear(year + direction)}
      />
      <View style={styles.grid}>
        {months.map((month) => (
          <Touchable
            key={month}
            role="radio"
            aria-label={formatMonth(month)}
            aria-checked={month === value}
            disabled={month > currentMonth}
            onPress={() => onChange(month)}
            style={[styles.month, month === value && styles.selected, month > currentMonth && styles.future]}
          >
            <AppText variant="control" tone={month === value ? 'onAccent' : 'textPrimary'}>
              {formatMonthName(month)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

/** The header's calendar button, with its sheet of months up to the current one. */
export function MonthButton({ value, onChange }: MonthChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const selectMonth = (month: string): void => {
    onChange(month);
    sheetProps.onClose();
  };
  return (
    <>
      <HeaderButton icon="calendar-outline" label={t('common.chooseMonth')} onPress={openSheet} />
      <BottomSheet {...sheetProps} title={t('common.chooseMonth')}>
        <MonthGrid value={value} onChange={selectMonth} />
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: SIZES.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  future: { opacity: 0.35 },
}));
