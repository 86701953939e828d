import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { borderWidth, createStylesHook, MAX_PANEL_WIDTH, spacing, useWindowClass } from "@/theme";

import { Column, Row } from "./Stack";

interface ScreenProps {
  header?: ReactNode;
  /** Fixed below the body, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { screenPadding } = useWindowClass();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={{ paddingHorizontal: screenPadding }}>{header}</View>
      <SafeAreaInsetsContext value={{ ...insets, bottom: footer ? 0 : insets.bottom }}>
        <Column fill>{children}</Column>
      </SafeAreaInsetsContext>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: screenPadding, paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row style={styles.footerContent}>{footer}</Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** The props of a ScrollView or list that is the body of a Screen. */
export function useBodyScrollProps() {
  const { screenPadding } = useWindowClass();
  const insets = useSafeAreaInsets();
  const contentContainerStyle: ViewStyle = {
    paddingTop: spacing.xs,
    paddingHorizontal: screenPadding,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return { contentContainerStyle, keyboardShouldPersistTaps: "handled" } as const;
}

export function ScrollBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scrollProps = useBodyScrollProps();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

/** Controls that stay above a scrolling list. */
export function Toolbar({ children }: { children: ReactNode }) {
  const { screenPadding } = useWindowClass();
  return (
    <Column gap="sm" style={{ paddingHorizontal: screenPadding, paddingBottom: spacing.sm }}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    alignItems: "center",
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: borderWidth.outline,
    borderColor: colors.border,
  },
  footerContent: { alignItems: "stretch", width: "100%", maxWidth: MAX_PANEL_WIDTH },
  scrollContent: { flexGrow: 1, gap: spacing.md },
}));
