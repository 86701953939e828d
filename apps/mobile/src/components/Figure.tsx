import { View } from "react-native";

import { AppText } from "./AppText";

export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </View>
  );
}
