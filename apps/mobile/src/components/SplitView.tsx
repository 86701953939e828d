import type { ReactNode } from "react";
import { View } from "react-native";

import { borderWidth, createStylesHook, useWindowClass } from "@/theme";

/** Shows `detail` beside `children` on a tablet, and `children` alone on a phone. */
export function SplitView({ detail, children }: { detail: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  return (
    <View style={styles.panes}>
      <View style={styles.primary}>{children}</View>
      {isTablet && <View style={styles.detail}>{detail}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  primary: { flex: 1 },
  detail: { flex: 1.15, borderLeftWidth: borderWidth.outline, borderColor: colors.border },
}));
