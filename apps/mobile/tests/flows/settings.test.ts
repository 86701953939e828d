import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import storedUserData from "../fixtures/user-data-v1.json";
import { setDeviceLanguage } from "../support/device";
import { openTab, pressButtons, pressControl } from "../support/interactions";
import { listStorageKeys, renderApp, restartApp } from "../support/render-app";

test.each([
  ["tr", "Ana sayfa"],
  ["de", "Home"],
])("a device in %p names the first tab %p", async (languageCode, expected) => {
  setDeviceLanguage(languageCode);

  await renderApp();

  expect(screen.getByRole("tab", { name: expected })).toBeOnTheScreen();
});

test("the chosen language overrides the device's after a restart", async () => {
  await renderApp();
  await openTab("Settings");

  await pressControl("radio", "Türkçe");
  await restartApp();

  expect(screen.getByRole("tab", { name: "Ana sayfa" })).toBeOnTheScreen();
});

test("Delete all my data leaves exactly the catalogue's keys", async () => {
  await AsyncStorage.multiSet(
    Object.entries(storedUserData).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await renderApp();
  const catalogueKeys = await listStorageKeys("siram:catalogue");
  await openTab("Ayarlar");

  await pressButtons("Tüm verilerimi sil", "Hepsini sil");

  expect(catalogueKeys).not.toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(catalogueKeys);
});
