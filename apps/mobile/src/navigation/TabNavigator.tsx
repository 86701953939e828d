import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { ExploreScreen } from "@/screens/ExploreScreen";
import { HistoryScreen } from "@/screens/HistoryScreen";
import { HomeScreen } from "@/screens/HomeScreen";
import { ListsScreen } from "@/screens/ListsScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { useWindowClass } from "@/theme";

import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { hasRail } = useWindowClass();
  const insets = useSafeAreaInsets();
  // The tab bar covers the inset of its own side.
  const screenInsets = hasRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? "left" : "bottom" }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
