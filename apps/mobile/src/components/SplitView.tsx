import type { ReactNode } from "react";
import { View } from "react-native";

import { borderWidth, createStylesHook, PaneFractionContext, useWindowClass } from "@/theme";

/** Shows `detail` beside `children` on a tablet, and `children` alone on a phone. */
export function SplitView({ detail, children }: { detail: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const isSplit = useWindowClass().hasPanes && detail !== undefined;
  return (
    <PaneFractionContext value={isSplit ? 0.5 : 1}>
      <View style={styles.panes}>
        <View style={styles.primary}>{children}</View>
        {isSplit && <View style={styles.detail}>{detail}</View>}
      </View>
    </PaneFractionContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  primary: { flex: 1 },
  detail: { flex: 1, borderLeftWidth: borderWidth.outline, borderColor: colors.border },
}));
