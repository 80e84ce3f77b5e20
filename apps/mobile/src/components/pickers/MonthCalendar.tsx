import { createContext, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, RADII, SIZES } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { MonthStepper, type MonthStepperProps } from './MonthStepper';

interface DaySelection {
  selectedDates: readonly string[];
  /** Selected dates that are drawn with a lock. They can still be pressed. */
  lockedDates?: readonly string[];
  /** Without it the calendar is read-only. */
  onDayPress?: (date: string) => void;
}

type MonthCalendarProps = DaySelection & MonthStepperProps;

// The calendar memoizes its days, so they read the selection from a context.
const DaySelectionContext = createContext<DaySelection>({ selectedDates: [] });

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const MONDAY = 1;

function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  const { formatDayMonth } = useFormatters();
  const { selectedDates, lockedDates, onDayPress } = use(DaySelectionContext);
  if (!dateData) return null;

  const date = dateData.dateString;
  const isSelected = selectedDates.includes(date);
  const isFuture = date > today;
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDayMonth(date)}
      aria-checked={isSelected}
      disabled={isFuture || !onDayPress}
      onPress={() => onDayPress?.(date)}
      style={[
        styles.day,
        date === today && styles.today,
        isSelected && styles.selected,
        isFuture && styles.future,
      ]}
    >
      <AppText variant="amount" tone={isSelected ? 'onAccent' : 'textPrimary'}>
        {dateData.day}
      </AppText>
      {lockedDates?.includes(date) && <Icon name="lock-closed" tone="onAccent" size={11} />}
    </Touchable>
  );
}

function WeekdayNames(): ReactElement {
  const styles = useStyles();
  const { listWeekdayNames } = useFormatters();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdayNames().map((name) => (
        <AppText key={name} variant="label" align="center" style={styles.weekday}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

/** One month, from Monday. Days after today cannot be pressed. */
export function MonthCalendar({ month, onMonthChange, ...selection }: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <MonthStepper month={month} onMonthChange={onMonthChange} />
      <DaySelectionContext value={selection}>
        <Calendar
          hideExtraDays
          initialDate={`${month}-15`}
          firstDay={MONDAY}
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </DaySelectionContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: 6 },
  weekday: { flex: 1 },
  day: {
    width: '96%',
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  today: { borderWidth: 1, borderColor: colors.accentText },
  selected: { backgroundColor: colors.accent },
  future: { opacity: 0.3 },
}));
