import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View, type StyleProp, type TextStyle } from "react-native";

import { fontFamilies, radii, sizes, useTheme } from "@/theme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useOverlay } from "./overlays/OverlayProvider";
import { Sheet } from "./overlays/Sheet";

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

/** The iOS picker is an inline wheel, so it opens in a sheet. Elsewhere it is a dropdown, laid invisibly over the pill. */
export function Select<Value extends number>(props: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const showOverlay = useOverlay();
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;
  const pill = (
    <View aria-hidden style={[styles.pill, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="button">{selectedLabel}</Text>
      <Icon name="chevron-down" size={16} />
    </View>
  );

  if (Platform.OS === "ios") {
    return (
      <Touchable
        label={`${props.label}, ${selectedLabel}`}
        onPress={() => showOverlay((close) => <WheelSheet {...props} onClose={() => close()} />)}
      >
        {pill}
      </Touchable>
    );
  }
  return (
    <View>
      {pill}
      <OptionPicker {...props} style={styles.dropdown} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 16,
    borderRadius: radii.pill,
  },
  // Android's screen reader skips views with an opacity of exactly 0.
  dropdown: { position: "absolute", top: 0, left: 0, width: "100%", height: "100%", opacity: 0.01 },
});
