import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Button } from "./Button";
import { layoutStyles } from "./Layout";
import { EmptyState } from "./States";
import { StripedBackground } from "./StripedBackground";
import type { PressHandler } from "./Touchable";
import { Wordmark } from "./Wordmark";

type Props = { title: string; message: string; actionLabel: string; onAction: PressHandler };

/** Replaces the whole app, so it depends on neither navigation nor the database. */
export function FailureScreen({ title, message, actionLabel, onAction }: Props): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      <StatusBar style="light" />
      <StripedBackground />
      <ScrollView contentContainerStyle={styles.content}>
        <Wordmark />
        <EmptyState icon="alert-circle" tone="error" title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.card,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 64,
  },
});
