import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";

import { spacing, useTheme } from "@/theme";

import { Button } from "./Button";
import { DetailScreen } from "./DetailScreen";
import type { IconName } from "./Icon";
import { Card } from "./Layout";
import { IconTile, Notice, type Tone } from "./Marks";
import { ScrollContent } from "./ScrollContent";
import { Text } from "./Text";

/** Most queries finish sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 250;

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  /** The actions that fill the empty state. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, tone, illustration, children }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      {illustration}
      <View style={styles.body}>
        <View style={styles.summary}>
          {icon && <IconTile icon={icon} size={64} tone={tone} />}
          <Text variant="sheetTitle" role="heading" isCentered style={icon && styles.titleBelowIcon}>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
      <ActivityIndicator aria-label="Loading" size={32} color={colors.onPrimaryContainer} />
    </Animated.View>
  );
}

type QueryState = { isError: boolean; refetch(): Promise<unknown> };

type QueryFallbackProps = {
  query: QueryState;
  /** What failed to load, in the organizer's words: "your groups". */
  subject: string;
};

/** Stands in for content whose query has no data. */
export function QueryFallback({ query, subject }: QueryFallbackProps): ReactElement {
  if (!query.isError) return <LoadingState />;
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle"
        tone="error"
        title={`Couldn’t load ${subject}`}
        message="Nothing was changed or lost."
      >
        <Button label="Retry" icon="refresh" onPress={() => query.refetch()} />
      </EmptyState>
    </ScrollContent>
  );
}

/** Like `QueryFallback`, inside a card. */
export function InlineFallback({ query, subject }: QueryFallbackProps): ReactElement {
  if (!query.isError) return <LoadingState />;
  return (
    <>
      <Notice icon="alert-circle" tone="error" text={`Couldn’t load ${subject}.`} />
      <Button label="Retry" icon="refresh" variant="outlined" size="compact" onPress={() => query.refetch()} />
    </>
  );
}

export function PendingScreen({ title, ...props }: QueryFallbackProps & { title: string }): ReactElement {
  return (
    <DetailScreen title={title}>
      <QueryFallback {...props} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  card: { width: "100%", maxWidth: 520, alignSelf: "center" },
  body: { padding: 24, gap: spacing.betweenCards },
  summary: { alignItems: "center", gap: 6, marginBottom: 6 },
  titleBelowIcon: { marginTop: 10 },
  loading: { padding: 48, alignItems: "center" },
});
