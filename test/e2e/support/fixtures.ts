import { test as baseTest } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

import { getFakeJikanPort } from "@/dev/ports";
import { installFakeCamera } from "@/test/e2e/support/fake-camera";
import { startFakeJikanServer } from "@/test/fake-jikan/fake-jikan-server";

const FIRST_APP_PORT = 18_100;

export const test = baseTest.extend({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, runTests, { parallelIndex }) => {
      const appPort = FIRST_APP_PORT + 2 * parallelIndex;
      const jikanServer = await startFakeJikanServer({ port: getFakeJikanPort(appPort) });
      const appServer = createServer(sirv("dev/dist", { single: true, dotfiles: true }));
      await once(appServer.listen(appPort, "127.0.0.1"), "listening");

      await runTests({ jikanServer, appUrl: `http://127.0.0.1:${appPort}` });

      appServer.close();
      await jikanServer.close();
    },
    { scope: "worker" },
  ],

  jikanServer: [
    async ({ servers }, runTest) => {
      servers.jikanServer.reset();
      await runTest(servers.jikanServer);
    },
    { auto: true },
  ],

  /** Each phone is a browser context with its own storage. An uncaught page error fails the test. */
  openPhone: async ({ browser, servers }, runTest) => {
    const contexts = [];
    const pageErrors = [];

    await runTest(async ({ path = "/", allowsCamera = true } = {}) => {
      const context = await browser.newContext({
        baseURL: servers.appUrl,
        permissions: ["clipboard-read", "clipboard-write", ...(allowsCamera ? ["camera"] : [])],
      });
      contexts.push(context);
      if (allowsCamera) await context.addInitScript(installFakeCamera);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
