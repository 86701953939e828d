import { registerRootComponent } from "expo";

import { App } from "@/App";
import { createHttpCatalogueApi } from "@/features/catalogue/http-catalogue-api";

const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set; set it to the server's base URL");

const catalogueApi = createHttpCatalogueApi(apiUrl);

registerRootComponent(() => <App catalogueApi={catalogueApi} />);
