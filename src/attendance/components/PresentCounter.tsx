import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, layoutStyles, MaxFontScaleContext, Row, StripedBackground, Text } from "@/components/ui";
import { radii, spacing } from "@/theme";

export function PresentCounter({ presentCount, caption }: { presentCount: number; caption: string }): ReactElement {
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
      <Icon name="people" size={34} color="brandAccent" />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.card, paddingVertical: 14, borderRadius: radii.card, overflow: "hidden" },
});
