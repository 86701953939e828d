import { openList } from "./interactions";
import { createSmallApi, RANKED_PROGRAMMES } from "./programmes";
import { renderApp, restartApp } from "./render-app";
import { buildList } from "./user-data";

/** Opens the editor on a list of `programmes` whose SAY rank is 50,000. */
export async function renderEditor(programmes = RANKED_PROGRAMMES, options = {}) {
  await renderApp({
    catalogueApi: createSmallApi(),
    lists: [buildList({ programmes })],
    ...options,
  });
  await openList();
}

export async function restartEditor() {
  await restartApp({ catalogueApi: createSmallApi() });
  await openList();
}
