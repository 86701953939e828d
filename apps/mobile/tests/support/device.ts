import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { BackHandler, Dimensions } from "react-native";

const PHONE = { width: 390, height: 844 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };
export const TABLET_LANDSCAPE = { width: 1180, height: 820 };

const connectionListeners = new Set();
const backListeners = new Set();
let isConnected = true;

export function setDeviceLanguage(languageCode) {
  useLocales.mockReturnValue([{ languageCode }]);
}

export function setWindowSize(size) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

export function setConnected(value) {
  isConnected = value;
  act(() => connectionListeners.forEach((listener) => listener({ isConnected })));
}

export function pressHardwareBack() {
  act(() => [...backListeners].reverse().some((listener) => listener()));
}

/** An online phone in English. */
export function resetDevice() {
  setDeviceLanguage("en");
  setWindowSize(PHONE);
  setConnected(true);
  NetInfo.addEventListener.mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener({ isConnected });
    return () => connectionListeners.delete(listener);
  });
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
}
