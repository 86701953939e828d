import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHardwareBack } from "@/lib/use-hardware-back";
import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Screen } from "./Screen";
import { HeaderBar } from "./ScreenHeader";
import { SegmentBar } from "./SegmentBar";

interface WizardProps {
  stepNumber: number;
  stepCount: number;
  onClose: () => void;
  /** Undefined on the first step. */
  onBack?: () => void;
  /** A running figure at the start of the footer. */
  summary?: ReactNode;
  primaryButton: ReactNode;
  children: ReactNode;
}

export function Wizard({
  stepNumber,
  stepCount,
  onClose,
  onBack,
  summary,
  primaryButton,
  children,
}: WizardProps) {
  const { t } = useTranslation();
  useHardwareBack(onBack ?? onClose);

  return (
    <Screen
      header={
        <HeaderBar>
          <View style={styles.closeButton}>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          <View
            accessible
            role="progressbar"
            aria-label={t("common.stepProgress", { stepNumber, stepCount })}
            style={styles.progress}
          >
            <SegmentBar
              segments={[{ accent: "blue", value: stepNumber }]}
              total={stepCount}
              height={spacing.md}
            />
          </View>
          <AppText aria-hidden variant="badge" color="secondaryText">
            {stepNumber}/{stepCount}
          </AppText>
        </HeaderBar>
      }
      footer={
        <>
          {summary ? <View style={styles.summary}>{summary}</View> : null}
          {onBack && <Button variant="secondary" label={t("common.back")} onPress={onBack} />}
          {primaryButton}
        </>
      }
    >
      {children}
    </Screen>
  );
}

export function StepHeading({ title, description }: { title: string; description: string }) {
  return (
    <View>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginLeft: -spacing.md },
  progress: { flex: 1, marginRight: spacing.sm },
  summary: { minWidth: 76, justifyContent: "center" },
});
