import type { Localization } from '../../i18n/createLocalization';
import { buildLogoSvg } from '../../theme/buildLogoSvg';
import { escapeHtml } from '../html/escapeHtml';
import type { PageItem } from './PageItem';
import { paginateItems } from './paginateItems';

/** A part of a report that starts on a new page, such as one pay period. */
export interface ReportSection {
  subtitle: string;
  items: PageItem[];
}

/** Every page has the title, the estimate badge, the disclaimer and its number. */
export function renderPages(title: string, sections: ReportSection[], { t }: Localization): string {
  const logo = buildLogoSvg();
  const pages = sections.flatMap(({ subtitle, items }) =>
    paginateItems(items).map((blocks) => ({ subtitle, blocks })),
  );

  return pages
    .map(({ subtitle, blocks }, index) => {
      const pageNumber = t('reportPdf.pageNumber', { page: index + 1, total: pages.length });
      return `<section class="page">
        <header>
          ${logo}
          <h1>${escapeHtml(title)}</h1>
          <small>${escapeHtml(subtitle)}</small>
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
