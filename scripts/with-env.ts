import { spawnSync } from "node:child_process";

import { loadEnvironment } from "./environment";

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) throw new Error("usage: with-env.ts COMMAND [ARGUMENT...]");

loadEnvironment();
const { status, error } = spawnSync(command, commandArguments, { stdio: "inherit" });
if (error) throw error;
process.exitCode = status ?? 1;
