import { selectSettings } from '../src/redux/selectors/configurationSelectors';
import { selectPayContext } from '../src/redux/selectors/payMonthSelectors';
import { fetchReportRecords } from '../src/redux/thunks/reportThunks';
import { renderReport } from '../src/reports/renderReport';
import { createTestLocalization } from './createTestLocalization';
import { createTestStore } from './createTestStore';

/**
 * Generates a report without React. It takes `period` beside the options of `createTestServices`,
 * and returns the report's HTML and, for a CSV report, the file's text.
 */
export async function renderTestReport(type, { period = { month: '2026-09' }, ...options }) {
  const { store, services } = await createTestStore(options);
  const request = { type, period };
  const payContext = selectPayContext(store.getState());
  const settings = selectSettings(store.getState());

  const records = await store.dispatch(fetchReportRecords(request, payContext));
  if (!records.ok) throw new Error(`Report ${type} is unavailable: ${records.error}`);

  const localization = createTestLocalization(settings);
  const context = { ...settings, localization, today: payContext.today };
  const { previewHtml, createFile } = await renderReport(request, records.value, context, services);
  const { name } = await createFile();
  return { html: previewHtml, csv: services.fileService.cachedFiles.get(name).text, services };
}
