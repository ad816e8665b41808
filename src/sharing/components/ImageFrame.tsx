import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles, Row, StripedBackground, Text, Wordmark } from "@/components/ui";
import { spacing } from "@/theme";

/** The layout width of a one-column image, in points. */
export const IMAGE_WIDTH = 400;

type Props = { title: string; subtitle: string; children: ReactNode };

export function ImageFrame({ title, subtitle, children }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <StripedBackground />
      <Row gap={12}>
        <View style={layoutStyles.fill}>
          <Text variant="pageTitle" color="onHeader" style={styles.title}>
            {title}
          </Text>
          <Text color="onHeaderSecondary">{subtitle}</Text>
        </View>
        <Wordmark />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.card, padding: spacing.gutter },
  title: { fontSize: 24, lineHeight: 32 },
});
