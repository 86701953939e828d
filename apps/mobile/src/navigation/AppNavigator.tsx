import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AddProgrammesScreen } from "@/screens/AddProgrammesScreen";
import { AisChecklistScreen } from "@/screens/AisChecklistScreen";
import { CalculatorScreen } from "@/screens/CalculatorScreen";
import { ComparisonScreen } from "@/screens/ComparisonScreen";
import { DetailScreen } from "@/screens/DetailScreen";
import { ImportListScreen } from "@/screens/ImportListScreen";
import { ListEditorScreen } from "@/screens/ListEditorScreen";
import { ResultsScreen } from "@/screens/ResultsScreen";
import { RobotScreen } from "@/screens/RobotScreen";
import { useColors } from "@/theme";

import type { StackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

export function AppNavigator() {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="ListEditor" component={ListEditorScreen} />
        <Stack.Screen name="AddProgrammes" component={AddProgrammesScreen} />
        <Stack.Screen name="AisChecklist" component={AisChecklistScreen} />
        {/* Forms close through their own button, which keeps or asks about the input. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Calculator" component={CalculatorScreen} />
          <Stack.Screen name="Robot" component={RobotScreen} />
          <Stack.Screen name="ImportList" component={ImportListScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
