import type { Unit } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { SIZES, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { PlatformSelect } from '../forms/SelectField';

interface UnitSelectProps {
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** The unit at the right edge of a quantity field. It opens the phone's own picker. */
export function UnitSelect({ units, value, onChange }: UnitSelectProps): ReactElement {
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormatters();
  const label = t('products.unit');

  const selectIndex = (index: number): void => {
    const unit = units[index];
    if (unit && unit !== value) onChange(unit);
  };

  return (
    <PlatformSelect
      label={label}
      options={units.map((unit) => ({ value: unit, label: t(`terms.units.${unit}`) }))}
      selectedIndex={units.indexOf(value)}
      onSelectIndex={selectIndex}
      renderAnchor={(onPress) => (
        <Touchable
          aria-label={`${label}, ${t(`terms.units.${value}`)}`}
          disabled={!onPress}
          onPress={onPress}
          style={styles.anchor}
        >
          <AppText variant="secondary" tone="accentText">
            {getUnitSymbol(value)}
          </AppText>
          <Icon name="chevron-down" tone="accentText" size={14} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  anchor: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingRight: SPACING.sm,
  },
});
