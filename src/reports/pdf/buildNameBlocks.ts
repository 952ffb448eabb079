import { escapeHtml } from '../html/escapeHtml';
import type { Block } from '../layout/PageItem';
import { FONT_SIZES, HALF_WIDTH } from '../layout/pageMetrics';
import { estimateLineCount } from '../layout/textMetrics';
import type { ReportContext } from '../ReportContext';

const LABEL_LINE_COUNT = 1;

/** One block with the user's name and employer, or none if neither is set. */
export function buildNameBlocks({
  employeeName,
  employerName,
  localization: { t },
}: ReportContext): Block[] {
  const fields = [
    { label: t('reportPdf.employeeName'), name: employeeName ?? '' },
    { label: t('reportNames.employer'), name: employerName ?? '' },
  ].filter(({ name }) => name !== '');
  if (fields.length === 0) return [];

  const items = fields.map(
    ({ label, name }) =>
      `<p><small>${escapeHtml(label)}</small><b><bdi>${escapeHtml(name)}</bdi></b></p>`,
  );
  const lineCounts = fields.map(({ name }) => estimateLineCount(name, HALF_WIDTH, FONT_SIZES.body));
  return [
    {
      html: `<div class="names">${items.join('')}</div>`,
      lineCount: LABEL_LINE_COUNT + Math.max(...lineCounts),
    },
  ];
}
