import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { fontFamilies, radii, useTheme } from "@/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type InputProps = TextInputProps & { label: string; hasError?: boolean; ref?: Ref<TextInput> };

/** A bordered input whose `label` is only announced. */
export function Input({ label, hasError, style, ...props }: InputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.onPrimaryContainer : colors.outline;
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.onPrimaryContainer}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        { color: colors.text, backgroundColor: colors.surface, borderColor: hasError ? colors.error : focusColor },
        props.multiline && styles.multiline,
        style,
      ]}
      {...props}
    />
  );
}

type TextFieldProps = Omit<InputProps, "hasError"> & { error?: string | null; warning?: string | null };

export function TextField({ error, warning, ...props }: TextFieldProps): ReactElement {
  const message = error ?? warning;
  return (
    <View style={styles.field}>
      <Text variant="section" color="textSecondary" aria-hidden>
        {props.label}
      </Text>
      <Input hasError={Boolean(error)} {...props} />
      {message && (
        <Text role="alert" aria-live="polite" color={error ? "error" : "accent"}>
          {message}
        </Text>
      )}
    </View>
  );
}

export function SearchField({ value, onChange }: { value: string; onChange(value: string): void }): ReactElement {
  return (
    <View style={styles.search}>
      <Input
        label="Search"
        placeholder="Search"
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.searchInput, value !== "" && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} color="textSecondary" />
      </View>
      {value !== "" && (
        <View style={styles.clearButton}>
          <IconButton icon="close-circle" label="Clear search" onPress={() => onChange("")} isPlain />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  input: {
    minHeight: 54,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.input,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 84, paddingTop: 14, textAlignVertical: "top" },
  search: { flexGrow: 1, flexBasis: 130, justifyContent: "center" },
  searchInput: { minHeight: 48, paddingLeft: 42, fontSize: 15 },
  clearableInput: { paddingRight: 44 },
  searchIcon: { position: "absolute", left: 14, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 2 },
});
