import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

const MAX_SHORT_TITLE_LENGTH = 28;

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** Icon buttons. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const shortTitleVariant = onBack ? "heading" : "title";
  return (
    <HeaderBar>
      {onBack && (
        <View style={styles.leading}>
          <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />
        </View>
      )}
      <Column fill>
        <AppText
          variant={title.length > MAX_SHORT_TITLE_LENGTH ? "strong" : shortTitleVariant}
          role="heading"
        >
          {title}
        </AppText>
      </Column>
      <View style={styles.trailing}>{children}</View>
    </HeaderBar>
  );
}

export function HeaderBar({ children }: { children: ReactNode }) {
  return (
    <Row spread gap="xs" style={styles.bar}>
      {children}
    </Row>
  );
}

// The negative margins align the icons, not their touch targets, with the content below.
const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingVertical: spacing.sm },
  leading: { marginLeft: -spacing.md },
  trailing: { flexDirection: "row", marginRight: -spacing.sm },
});
