import { StyleSheet } from "react-native";

import { spacing, useWindowClass } from "@/theme";

import { AppText } from "./AppText";
import { Column } from "./Stack";
import { StepsMascot } from "./StepsMascot";

/** Advice from the mascot, centred in the room that a short screen leaves. */
export function MascotTip({ title, text }: { title: string; text: string }) {
  const { isTablet, hasRail } = useWindowClass();
  return (
    <Column gap="xs" style={styles.tip}>
      <StepsMascot mood="cheerful" size={isTablet && !hasRail ? 152 : 80} />
      <AppText variant="strong" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {text}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexGrow: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 420,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
});
