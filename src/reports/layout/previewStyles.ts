import { RADII, SPACING } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';

const colors = PALETTES.light;

/** A4 scaled to a phone is unreadable, so on a screen the same pages reflow into cards. */
export const PREVIEW_STYLES = `
  @media screen {
    body { max-width: 794px; margin: auto; }
    .page { aspect-ratio: auto; padding: 32px; border-radius: ${RADII.card}px; background: ${colors.surface}; }
    .page + .page { margin-top: ${SPACING.gap}px; }
    footer { margin-top: 20px; }
  }

  @media screen and (max-width: 720px) {
    .page { padding: ${SPACING.gutter}px ${SPACING.card}px; }
    main > * { margin-top: 16px; }

    header { grid-template: 'logo title' 'logo badge' 'subtitle subtitle' / 48px 1fr; column-gap: 12px; }
    header svg { width: 48px; height: 48px; }
    header h1 { font-size: 19px; line-height: 26px; }
    header small { margin-top: 10px; }
    header b { justify-self: start; padding: 0 8px; font-size: 11px; }
    footer { flex-direction: column; align-items: start; gap: 6px; }

    .pair { grid-template-columns: minmax(0, 1fr); row-gap: 12px; }
    .names { column-gap: 16px; }
    .counts { display: flex; flex-wrap: wrap; gap: 8px 6px; padding: 12px 6px; }
    .counts p { flex: 1 1 21%; }
    .counts b { font-size: 17px; line-height: 22px; }
    .counts small { font-size: 11px; line-height: 15px; }
    .headline { flex-wrap: wrap; min-height: 0; padding: 12px 14px; font-size: 14px; }
    .headline strong { font-size: min(24px, 120vw / var(--length)); line-height: 34px; }

    table, thead, tbody { display: block; }
    tr { display: flex; flex-wrap: wrap; align-items: center; column-gap: 6px; padding: 8px 0; border-bottom: 1px solid ${colors.divider}; }
    tr::after { content: ''; order: 2; width: 100%; }
    thead tr { border-bottom: 2px solid ${colors.text}; }
    tbody tr:last-child { border: 0; }
    tr > th[class], tr > td[class] { width: auto; padding: 0; border: 0; }
    .title { flex: 1 1 120px; }
    .figure { order: 1; margin-inline-start: 6px; }
    .detail, .note { order: 3; }
    td.detail:has(~ td:is(.detail, .note) > div) > div::after { content: '·'; margin-inline-start: 6px; }
    th.detail, th.note, td:empty { display: none; }

    .calendar { gap: 6px 4px; }
    .calendar > small { font-size: 10px; }
    .day em { top: -7px; padding: 0 3px; font-size: 9px; line-height: 12px; }
  }
`;
