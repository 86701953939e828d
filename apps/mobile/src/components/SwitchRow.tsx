import { Switch } from "react-native";

import { useColors } from "@/theme";

import { LabelRow, type LabelRowProps } from "./LabelRow";

interface SwitchRowProps extends LabelRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...label }: SwitchRowProps) {
  const colors = useColors();
  return (
    <LabelRow {...label}>
      <Switch
        accessibilityLabel={label.title}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.onBanner}
        trackColor={{ false: colors.accents.grey.fill, true: colors.primary }}
      />
    </LabelRow>
  );
}
