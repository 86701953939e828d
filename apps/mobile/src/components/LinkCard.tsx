import { PressableCard } from "./Card";
import { Icon } from "./Icon";
import { LabelRow, type LabelRowProps } from "./LabelRow";

export function LinkCard({ onPress, ...label }: LabelRowProps & { onPress: () => void }) {
  return (
    <PressableCard onPress={onPress}>
      <LabelRow {...label}>
        <Icon name="chevron-forward" />
      </LabelRow>
    </PressableCard>
  );
}
