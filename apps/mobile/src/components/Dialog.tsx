import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Row } from "./Stack";

interface DialogProps {
  title: string;
  confirmButton: ComponentProps<typeof Button>;
  /** Makes Android's back button ask before it discards the form. */
  hasChanges?: boolean;
  onCancel: () => void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ hasChanges, ...props }: DialogProps) {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const resumeEditing = () => setIsDiscarding(false);
  if (!isDiscarding) {
    return (
      <DialogFrame
        {...props}
        onHardwareBack={hasChanges ? () => setIsDiscarding(true) : props.onCancel}
      />
    );
  }
  return (
    <DialogFrame
      title={t("common.discard.title")}
      confirmButton={{
        label: t("common.discard.confirm"),
        variant: "danger",
        onPress: props.onCancel,
      }}
      onCancel={resumeEditing}
      onHardwareBack={resumeEditing}
    >
      <AppText color="secondaryText">{t("common.discard.message")}</AppText>
    </DialogFrame>
  );
}

function DialogFrame({
  title,
  confirmButton,
  onCancel,
  onHardwareBack,
  children,
}: DialogProps & { onHardwareBack: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginVertical = useSafeAreaInsets().top + spacing.sm;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onHardwareBack}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Card style={[styles.dialog, { marginVertical }]}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <Row wrap>
            <Button fill variant="secondary" label={t("common.cancel")} onPress={onCancel} />
            <Button fill {...confirmButton} />
          </Row>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 420,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl,
    borderRadius: radius.dialog,
  },
  content: { gap: spacing.md, paddingBottom: spacing.xs },
}));
