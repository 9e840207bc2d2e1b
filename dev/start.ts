import { spawn } from "node:child_process";
import { once } from "node:events";
import { parseArgs } from "node:util";

import { getFakeJikanPort } from "@/dev/ports";
import { startFakeJikanServer } from "@/test/fake-jikan/fake-jikan-server";

/** Runs the fake Jikan server and Metro until Ctrl-C, or until Metro exits. */
async function runDevServers(): Promise<void> {
  const { port } = parseArgs({ options: { port: { type: "string", default: "8081" } } }).values;
  const jikanServer = await startFakeJikanServer({
    port: getFakeJikanPort(Number(port)),
    host: "0.0.0.0",
  });

  const expoArguments = ["start", "dev", "--offline", "--dev-client", "--port", port];
  const metro = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1" },
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => metro.kill(signal));

  console.log(`\nOpen Mirukai at http://localhost:${port}`);
  console.log(`The fake Jikan server is at ${jikanServer.baseUrl}. Ctrl-C stops both.\n`);

  const [exitCode] = await once(metro, "exit");
  await jikanServer.close();
  process.exitCode = exitCode ?? 0;
}

runDevServers().catch((error: unknown) => {
  console.error(`${String(error)}\nTo use other ports: npm run dev -- --port 8091`);
  process.exitCode = 1;
});
