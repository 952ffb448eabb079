import { test as baseTest } from '@playwright/test';

/**
 * A `test` whose `page` is shared by a worker's tests, with its storage cleared before each one.
 * Chromium then keeps the compiled bundle, which more than halves the time to open a state.
 */
export const stateTest = baseTest.extend({
  workerPage: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, locale } = project.use;
      // Chromium applies `text-size-adjust` only under mobile emulation.
      await provide(await browser.newPage({ baseURL, locale, isMobile: true }));
    },
    { scope: 'worker' },
  ],

  async page({ workerPage, viewport, baseURL }, provide) {
    // Leaving the app releases its database file.
    await workerPage.goto('/favicon.ico');
    const session = await workerPage.context().newCDPSession(workerPage);
    await session.send('Storage.clearDataForOrigin', {
      origin: baseURL,
      storageTypes: 'file_systems,local_storage',
    });
    await session.detach();
    await workerPage.setViewportSize(viewport);
    await provide(workerPage);
  },
});
