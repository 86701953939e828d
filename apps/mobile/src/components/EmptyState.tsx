import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { type Action, Button } from "./Button";
import { Column } from "./Stack";
import { type MascotMood, StepsMascot } from "./StepsMascot";

interface EmptyStateProps {
  title: string;
  message: string;
  mood?: MascotMood;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  title,
  message,
  mood = "curious",
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.container}>
      <View style={styles.mascot}>
        <StepsMascot mood={mood} size={152} />
      </View>
      <Column gap="sm">
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      <Column gap="sm">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 400,
    padding: spacing.lg,
  },
  mascot: { alignItems: "center" },
});
