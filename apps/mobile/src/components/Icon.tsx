import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";

import {
  type AccentName,
  type ForegroundColor,
  getForegroundColor,
  radius,
  useColors,
} from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

export function Icon({ name, size = 20, color = "secondaryText" }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(colors, color)} />;
}

export function IconTile({ name, accent }: { name: IconName; accent: AccentName }) {
  const { accents } = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: accents[accent].tint }]}>
      <Icon name={name} size={22} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
