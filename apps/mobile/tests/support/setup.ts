import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

import { dismissConfirmation } from "@/lib/confirmation";
import { hideToast } from "@/lib/toast";

import { resetDevice } from "./device";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(async () => ""),
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => undefined) }));
jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));

// Native layout is absent, so FlashList is told the size of its viewport and rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 50 }),
}));

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  hideToast();
  dismissConfirmation();
  await AsyncStorage.clear();
});

// Two libraries warn on every render: bottom-sheet lacks native views here, and
// draggable-flatlist calls a deprecated API.
const KNOWN_WARNING_PATTERN = /scrollable node handle id|InteractionManager has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!KNOWN_WARNING_PATTERN.test(message)) printWarning(message, ...details);
};
