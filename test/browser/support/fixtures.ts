import { test as base, type BrowserContext, chromium, expect } from '@playwright/test';

import { requireValue } from '@/model/errors';

import { AppDriver } from './app-driver';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './chromium';
import { serveWebApp, type WebServer } from './serve-web-app';

/** A browser on a profile directory, whose storage outlives its processes. */
interface KillableBrowser {
  launch: () => Promise<AppDriver>;
  /** Sends SIGKILL to every process of the browser, so that nothing is flushed or closed. */
  kill: () => Promise<void>;
}

async function killBrowser(context: BrowserContext): Promise<void> {
  const session = await requireValue(context.browser(), 'browser of the persistent context').newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  for (const { id } of processInfo.reverse()) {
    try {
      process.kill(id, 'SIGKILL');
    } catch {
      // The process has ended already.
    }
  }
  await closed;
}

export const test = base.extend<{ server: WebServer; app: AppDriver; killableBrowser: KillableBrowser }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async server({}, provide) {
    const server = await serveWebApp();
    await provide(server);
    await server.close();
  },

  /** Fails the test if the console shows an error. */
  async app({ page, server }, provide) {
    const consoleErrors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
    page.on('pageerror', (error) => consoleErrors.push(String(error)));
    await provide(new AppDriver(page, server.origin));
    expect(consoleErrors).toEqual([]);
  },

  async killableBrowser({ server }, provide, testInfo) {
    const contexts: BrowserContext[] = [];
    await provide({
      async launch() {
        const options = { ...LAUNCH_OPTIONS, viewport: PHONE_VIEWPORT };
        const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
        contexts.push(context);
        return new AppDriver(context.pages()[0], server.origin);
      },
      kill: () => killBrowser(requireValue(contexts.pop(), 'launched browser')),
    });
    await contexts.pop()?.close();
  },
});
