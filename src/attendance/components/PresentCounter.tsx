import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, layoutStyles, MaxFontScaleContext, Row, StripedBackground, Text, Touchable } from "@/components/ui";
import { radii, spacing } from "@/theme";

type Props = { presentCount: number; caption: string; onClear?(): void };

export function PresentCounter({ presentCount, caption, onClear }: Props): ReactElement {
  return (
    <Row style={styles.panel}>
      <StripedBackground />
      <View style={layoutStyles.fill}>
        <MaxFontScaleContext value={1.5}>
          <Text variant="pageTitle" color="onHeader" aria-live="polite">
            Present:{" "}
            <Text variant="pageTitle" color="brandAccent">
              {presentCount}
            </Text>
          </Text>
          <Text color="onHeaderSecondary">{caption}</Text>
        </MaxFontScaleContext>
      </View>
      {onClear ? (
        <Touchable label="Clear ticks" onPress={onClear} style={styles.clearButton}>
          <Text variant="label" color="brandAccent" maxFontSizeMultiplier={1.3}>
            Clear
          </Text>
        </Touchable>
      ) : (
        <Icon name="people" size={34} color="brandAccent" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.card, paddingVertical: 14, borderRadius: radii.card, overflow: "hidden" },
  clearButton: { alignItems: "flex-end", justifyContent: "center" },
});
