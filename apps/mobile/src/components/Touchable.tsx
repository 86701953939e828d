import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { playHaptic } from "@/lib/haptics";
import { borderWidth } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** "sink" is for surfaces that have a thick bottom edge. */
  feedback?: "fade" | "sink";
}

export function Touchable({ onPress, style, feedback = "fade", ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => {
        playHaptic();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fade: { opacity: 0.6 },
  sink: {
    marginTop: borderWidth.edge - borderWidth.outline,
    borderBottomWidth: borderWidth.outline,
  },
});
