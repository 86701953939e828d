import type { ReactNode } from "react";

import { PressableCard } from "./Card";
import { Icon } from "./Icon";
import { LabelRow, type LabelRowProps } from "./LabelRow";

interface OptionCardProps extends LabelRowProps {
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function OptionCard({ isSelected, onPress, children, ...label }: OptionCardProps) {
  return (
    <PressableCard role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onPress}>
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
