import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions, View, type StyleProp, type TextStyle } from "react-native";

import { fontFamilies, radii, sizes, useTheme } from "@/theme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useOverlay } from "./overlays/OverlayProvider";
import { Sheet } from "./overlays/Sheet";

const CHARACTER_WIDTH = 8;
const DROPDOWN_PADDING = 76;

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

function OptionPicker<Value extends number>(props: Props<Value> & { style?: StyleProp<TextStyle> }): ReactElement {
  const { label, options, value, onChange, style } = props;
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      dropdownIconColor={colors.text}
      selectedValue={value}
      onValueChange={(_value, index) => onChange(options[index]!.value)}
      itemStyle={{ color: colors.text, fontFamily: fontFamilies.semibold }}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

function WheelSheet<Value extends number>({ onClose, ...props }: Props<Value> & { onClose(): void }): ReactElement {
  const [value, setValue] = useState(props.value);

  function changeValue(nextValue: Value): void {
    setValue(nextValue);
    props.onChange(nextValue);
  }

  return (
    <Sheet
      title={props.label}
      onClose={onClose}
      isScrollable={false}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <OptionPicker {...props} value={value} onChange={changeValue} />
    </Sheet>
  );
}

function WheelSelect<Value extends number>(props: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const showOverlay = useOverlay();
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;
  return (
    <Touchable
      label={`${props.label}, ${selectedLabel}`}
      onPress={() => showOverlay((close) => <WheelSheet {...props} onClose={() => close()} />)}
      style={[styles.pill, styles.wheelButton, { backgroundColor: colors.surfaceVariant }]}
    >
      <Text variant="button">{selectedLabel}</Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

function DropdownSelect<Value extends number>(props: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Android's picker has no intrinsic width.
  const labelWidth = Math.max(...props.options.map((option) => option.label.length)) * CHARACTER_WIDTH * fontScale;
  const colorStyle = { color: colors.text, backgroundColor: colors.surfaceVariant };
  return (
    <View style={[styles.pill, styles.dropdownFrame, { backgroundColor: colors.surfaceVariant }]}>
      <OptionPicker {...props} style={[styles.dropdown, colorStyle, { width: labelWidth + DROPDOWN_PADDING }]} />
    </View>
  );
}

/** The iOS picker is an inline wheel, so it opens in a sheet; Android's is a dropdown. */
export const Select = Platform.OS === "ios" ? WheelSelect : DropdownSelect;

const styles = StyleSheet.create({
  pill: { flexDirection: "row", alignItems: "center", borderRadius: radii.pill, overflow: "hidden" },
  wheelButton: { gap: 6, paddingHorizontal: 16 },
  dropdownFrame: { paddingRight: 10 },
  dropdown: {
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    borderWidth: 0,
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
  },
});
