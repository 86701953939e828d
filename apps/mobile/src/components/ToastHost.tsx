import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hideToast, type Toast, useToast } from "@/lib/toast";
import { spacing, useColors } from "@/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";
import { TextButton } from "./TextButton";

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;
// Clears a tab bar or a footer.
const BOTTOM_OFFSET = 88;

const TONES = {
  success: { icon: "checkmark-circle", accent: "green" },
  info: { icon: "information-circle", accent: "blue" },
  error: { icon: "alert-circle", accent: "red" },
} as const;

export function ToastHost() {
  const toast = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // Always mounted, so that it knows of a keyboard that opened before the toast.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && <ToastCard {...toast} />}
    </KeyboardAvoidingView>
  );
}

function ToastCard({ message, tone, action }: Toast) {
  const { t } = useTranslation();
  const { accents } = useColors();
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const { icon, accent } = TONES[tone];
  const borderColor = accents[accent].fill;

  return (
    <Card style={[styles.toast, { marginBottom, borderColor, borderBottomColor: borderColor }]}>
      <Row>
        <Icon name={icon} size={22} color={accent} />
        <Column fill>
          <AppText variant="label">{message}</AppText>
        </Column>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon="close"
          color="secondaryText"
          label={t("common.dismiss")}
          onPress={hideToast}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  toast: { width: "100%", maxWidth: 480, paddingVertical: spacing.xs, paddingRight: 0 },
});
