import type { Localization } from '../../i18n/createLocalization';
import { buildLogoSvg } from '../../theme/buildLogoSvg';
import { escapeHtml } from '../html/escapeHtml';
import type { PageItem } from './PageItem';
import { paginateItems } from './paginateItems';

/** A part of a report that starts on a new page, such as one pay period. */
export interface ReportSection {
  /** The period's dates, and a remark if it has not ended. */
  subtitles: string[];
  items: PageItem[];
}

/** Every page has the title, the estimate badge, the disclaimer and its number. */
export function renderPages(title: string, sections: ReportSection[], { t }: Localization): string {
  const logo = buildLogoSvg();
  const pages = sections.flatMap(({ subtitles, items }) =>
    paginateItems(items).map((blocks) => ({ subtitles, blocks })),
  );

  return pages
    .map(({ subtitles, blocks }, index) => {
      const pageNumber = t('reportPdf.pageNumber', { page: index + 1, total: pages.length });
      return `<section class="page">
        <header>
          ${logo}
          <h1>${escapeHtml(title)}</h1>
          <small>${subtitles.map((text) => `<span>${escapeHtml(text)}</span>`).join(' ')}</small>
          <b class="accent">${escapeHtml(t('reportPdf.badge'))}</b>
        </header>
        <main>${blocks.map((block) => block.html).join('')}</main>
        <footer>
          <p>${escapeHtml(t('reportFile.disclaimer'))}</p>
          <p>${escapeHtml(pageNumber)}</p>
        </footer>
      </section>`;
    })
    .join('');
}
