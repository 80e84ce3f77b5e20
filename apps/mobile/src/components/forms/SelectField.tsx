import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles } from '../../theme';
import { Button } from '../basics/Button';
import type { Option } from '../basics/SegmentedControl';
import { BottomSheet } from '../overlays/BottomSheet';
import { useChoice, type ChoiceFieldProps } from './ChoiceFields';
import { Field } from './Field';
import { SelectBox } from './InputBox';

interface PlatformSelectProps {
  label: string;
  options: readonly Option<unknown>[];
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
  isDisabled?: boolean;
  /** Draws the current choice. It gets no `onPress` where the native control takes the touch. */
  renderAnchor: (onPress?: () => void) => ReactElement;
}

/** iOS draws the picker as a wheel, which belongs in a sheet. */
function WheelSelect(props: PlatformSelectProps): ReactElement {
  const { options, selectedIndex, onSelectIndex, renderAnchor } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      {renderAnchor(openSheet)}
      <BottomSheet
        {...sheetProps}
        title={props.label}
        footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
      >
        <Picker
          accessibilityLabel={props.label}
          selectedValue={selectedIndex}
          onValueChange={(_, index) => onSelectIndex(index)}
          itemStyle={styles.wheelItem}
        >
          {options.map(({ label }, index) => (
            <Picker.Item key={label} label={label} value={index} />
          ))}
        </Picker>
      </BottomSheet>
    </>
  );
}

/** The native drop-down cannot take the app's font, so it lies invisibly over a styled box. */
function DropDownSelect(props: PlatformSelectProps): ReactElement {
  const { options, selectedIndex, onSelectIndex, renderAnchor } = props;
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden>{renderAnchor()}</View>
      <Picker
        mode="dropdown"
        accessibilityLabel={props.label}
        enabled={!props.isDisabled}
        selectedValue={selectedIndex}
        onValueChange={(_, index) => onSelectIndex(index)}
        style={styles.dropDown}
      >
        {options.map(({ label }, index) => (
          <Picker.Item key={label} label={label} value={index} style={styles.dropDownItem} />
        ))}
      </Picker>
    </View>
  );
}

export const PlatformSelect = Platform.OS === 'ios' ? WheelSelect : DropDownSelect;

/** The phone's own picker, for a unit, pay basis or division. One option must match the form's value. */
export function SelectField<Values extends FieldValues, Fields, Value extends string | null>(
  props: ChoiceFieldProps<Values, Fields, Value> & { isDisabled?: boolean },
): ReactElement {
  const { name, label, hint, options, isDisabled } = props;
  const { value, error, selectValue } = useChoice(props);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectIndex = (index: number): void => {
    const option = options[index];
    if (option) selectValue(option.value);
  };
  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <PlatformSelect
        label={label}
        options={options}
        selectedIndex={selectedIndex}
        onSelectIndex={selectIndex}
        isDisabled={isDisabled}
        renderAnchor={(onPress) => (
          <SelectBox
            label={label}
            value={options[selectedIndex]?.label}
            hasError={error !== undefined}
            isDisabled={isDisabled}
            onPress={onPress}
          />
        )}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wheelItem: { color: colors.textPrimary },
  // TalkBack skips a view whose opacity is 0.
  dropDown: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  dropDownItem: { color: colors.textPrimary, backgroundColor: colors.surface },
}));
