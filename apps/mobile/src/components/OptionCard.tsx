import type { ReactNode } from "react";

import { PressableCard } from "./Card";
import { Icon } from "./Icon";
import { LabelRow, type LabelRowProps } from "./LabelRow";

interface OptionCardProps extends LabelRowProps {
  role?: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function OptionCard({
  role = "radio",
  isSelected,
  onPress,
  children,
  ...label
}: OptionCardProps) {
  return (
    <PressableCard role={role} aria-checked={isSelected} isSelected={isSelected} onPress={onPress}>
      <LabelRow {...label}>
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          color={isSelected ? "blue" : "secondaryText"}
        />
      </LabelRow>
      {children}
    </PressableCard>
  );
}
