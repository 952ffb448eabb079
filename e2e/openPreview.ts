import { createTestLocalization } from '../test/createTestLocalization';

const DEFAULT_TODAY = '2027-01-21';

/**
 * Opens the preview with `query` as its parameters. Returns the page, the app's translations and
 * formatters, and user actions that find a control by a part of its accessible name.
 */
export async function openPreview(page, query = {}) {
  await page.goto(`/?${new URLSearchParams({ today: DEFAULT_TODAY, ...query })}`);
  await page.getByRole('heading').first().waitFor();

  const localization = createTestLocalization({ language: query.language ?? 'en' });
  async function pressControl(role, name) {
    const partialMatch = page.getByRole(role, { name }).first();
    const exactMatch = page.getByRole(role, { name, exact: true }).first();
    await partialMatch.waitFor();
    await ((await exactMatch.count()) > 0 ? exactMatch : partialMatch).click();
  }

  return {
    ...localization,
    page,
    pressControl,
    pressButton: (name) => pressControl('button', name),
    openTab: (tabName) => pressControl('tab', localization.t(`tabs.${tabName}`)),
    fillField: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
  };
}
