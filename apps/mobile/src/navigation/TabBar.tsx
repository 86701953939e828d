import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { borderWidth, createStylesHook, radius, spacing, useWindowClass } from "@/theme";

/** In the order of the screens of TabNavigator. */
const TABS = [
  { name: "Home", icon: "home" },
  { name: "History", icon: "calculator" },
  { name: "Explore", icon: "compass" },
  { name: "Lists", icon: "list" },
  { name: "Settings", icon: "settings" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasRail } = useWindowClass();
  const barStyle = hasRail
    ? [styles.rail, { paddingTop: insets.top + spacing.xxl, paddingLeft: insets.left + spacing.sm }]
    : [
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.sm),
          paddingLeft: insets.left + spacing.xs,
          paddingRight: insets.right + spacing.xs,
        },
      ];

  return (
    <View role="tablist" style={barStyle}>
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "blue" : "secondaryText";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, state.routes[index]?.params)}
            style={[
              styles.tab,
              hasRail ? styles.railTab : styles.barTab,
              isSelected && styles.selected,
            ]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <AppText variant="small" color={color} allowFontScaling={false}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: "row",
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: borderWidth.outline,
    borderColor: colors.border,
  },
  rail: {
    gap: spacing.sm,
    paddingRight: spacing.sm,
    backgroundColor: colors.surface,
    borderRightWidth: borderWidth.outline,
    borderColor: colors.border,
  },
  tab: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    borderRadius: radius.card,
  },
  barTab: { flexGrow: 1, height: 52 },
  railTab: { width: 92, height: 64 },
  selected: { backgroundColor: colors.accents.blue.tint },
}));
