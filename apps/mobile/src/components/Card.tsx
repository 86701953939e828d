import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { borderWidth, createStylesHook, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface CardProps extends ViewProps {
  title?: string;
  description?: string;
}

export function Card({ title, description, style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <View>
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

interface PressableCardProps extends TouchableProps {
  isSelected?: boolean;
  children: ReactNode;
}

export function PressableCard({ isSelected, style, ...props }: PressableCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      feedback="sink"
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg - borderWidth.outline,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: borderWidth.outline,
    borderBottomWidth: borderWidth.edge,
    borderColor: colors.border,
    borderBottomColor: colors.edge,
  },
  selected: {
    backgroundColor: colors.accents.blue.tint,
    borderColor: colors.primary,
    borderBottomColor: colors.primary,
  },
  divider: { height: borderWidth.outline, backgroundColor: colors.muted },
}));
