import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import concurrently from "concurrently";

import { loadEnvironment } from "./environment";

const DEFAULT_PORT = "8080";
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun|tailscale|vEthernet)/;

/** The address at which a phone on the same network reaches this computer. */
function getNetworkAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, interfaceAddresses = []]) => interfaceAddresses);
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost"
  );
}

loadEnvironment();
const port = process.env.HTTP_ADDRESS?.split(":").at(-1) || DEFAULT_PORT;
process.env.EXPO_PUBLIC_API_URL ||= `http://${getNetworkAddress()}:${port}`;
console.log(`The app reads the catalogue from ${process.env.EXPO_PUBLIC_API_URL}`);

const { values } = parseArgs({ options: { reset: { type: "boolean", default: false } } });
const serverCommand = `go -C apps/server run ./dev -reset=${values.reset}`;

// Raw mode leaves Expo the terminal, for its QR code and keyboard commands.
concurrently([serverCommand, "npm start --workspace apps/mobile"], {
  raw: true,
  killOthersOn: ["failure", "success"],
}).result.catch(() => {
  process.exitCode = 1;
});
