import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme";

import { LabelRow, type LabelRowProps } from "./LabelRow";
import { Touchable } from "./Touchable";

export function MenuItem({ onPress, ...label }: LabelRowProps & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <LabelRow {...label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
