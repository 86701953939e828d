import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";

import { FakeCatalogueApi } from "../../dev/fake-catalogue-api";

/** Renders the whole app and waits for its first screen. The catalogue may still be loading. */
export async function renderApp(catalogueApi = new FakeCatalogueApi()) {
  render(<App catalogueApi={catalogueApi} />);
  await screen.findByRole("heading", { name: "Sıram" });
  return catalogueApi;
}

/** Closes the app and opens it again on the same storage. */
export async function restartApp(catalogueApi) {
  await act(async () => screen.unmount());
  return renderApp(catalogueApi);
}
