import type { Unit } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { SIZES, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { CheckRow } from '../lists/CheckRow';
import { RowGroup } from '../lists/RowGroup';
import { BottomSheet } from '../overlays/BottomSheet';

interface UnitButtonProps {
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** The unit at the right edge of a quantity field, with its sheet of the other units. */
export function UnitButton({ units, value, onChange }: UnitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormatters();
  const { openSheet, closeSheet, sheetProps } = useSheet();

  const selectUnit = (unit: Unit): void => {
    if (unit !== value) onChange(unit);
    closeSheet();
  };

  return (
    <>
      <Touchable
        aria-label={`${t('sales.unit')}, ${t(`terms.units.${value}`)}`}
        onPress={openSheet}
        style={styles.button}
      >
        <AppText variant="secondary" tone="accentText">
          {getUnitSymbol(value)}
        </AppText>
        <Icon name="chevron-down" tone="accentText" size={14} />
      </Touchable>
      <BottomSheet {...sheetProps} title={t('sales.unit')}>
        <RowGroup>
          {units.map((unit) => (
            <CheckRow
              key={unit}
              role="radio"
              title={t(`terms.units.${unit}`)}
              isChecked={unit === value}
              onPress={() => selectUnit(unit)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingRight: SPACING.sm,
  },
});
