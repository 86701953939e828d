import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { encodeStoredValue } from "@/lib/user-data/stored-format";
import { USER_KEY_PREFIX } from "@/lib/user-data/user-storage";

import { FakeCatalogueApi } from "../../dev/fake-catalogue-api";

/** Writes user data as an earlier launch would have. `values` is by store name. */
export async function seedUserData({ calculations = [], lists = [], values = {} }) {
  const entries = [
    ...calculations.map((calculation) => [`calculation:${calculation.id}`, calculation]),
    ...lists.map((list) => [`list:${list.id}`, list]),
    ...Object.entries(values),
  ];
  for (const [name, value] of entries) {
    await AsyncStorage.setItem(USER_KEY_PREFIX + name, encodeStoredValue(value));
  }
}

export async function listStorageKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Renders the whole app and waits for Home, with or without a catalogue. */
export async function launchApp(catalogueApi) {
  render(<App catalogueApi={catalogueApi} />);
  await screen.findByRole("heading", { name: "Sıram" });
}

/** Renders the whole app on `userData`, and waits until Home shows the catalogue's year. */
export async function renderApp({ catalogueApi = new FakeCatalogueApi(), ...userData } = {}) {
  await seedUserData(userData);
  await launchApp(catalogueApi);
  await screen.findByText(/^\d{4} (data|verileri)$/);
}

async function closeApp() {
  await act(async () => screen.unmount());
}

export async function restartApp(options) {
  await closeApp();
  await renderApp(options);
}
