import { PALETTES } from '../../theme/palettes';
import { CELL_GAP, COLUMN_GAP, FONT_SIZES, PAGE_MARGIN, PANEL_PADDING } from './pageMetrics';

const colors = PALETTES.light;

const TONE_CLASSES = Object.entries(colors.tones).map(
  ([tone, { foreground, tint }]) => `.${tone} { color: ${foreground}; background: ${tint}; }`,
);

/**
 * The printed layout. The line counts of the blocks assume these heights.
 *
 * A4 is 1 : 1.414 at any pixel size, so a page of 1 : 1.34 fits on both platforms and leaves the
 * bottom margin.
 */
export const PAGE_STYLES = `
  @page { size: A4; margin: 0; }
  ${TONE_CLASSES.join('\n')}
  small { display: block; font-size: ${FONT_SIZES.caption}px; font-weight: 500; line-height: 18px; color: ${colors.textSecondary}; }

  .page { display: flex; flex-direction: column; aspect-ratio: 1 / 1.34; padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; overflow-wrap: anywhere; }
  .page + .page { break-before: page; }

  header { display: grid; grid-template: 'logo title badge' 'logo subtitle badge' / 52px 1fr auto; column-gap: 16px; align-items: center; }
  header svg { grid-area: logo; width: 52px; height: 52px; }
  header h1 { grid-area: title; font-size: 24px; line-height: 30px; }
  header small { grid-area: subtitle; display: flex; flex-wrap: wrap; column-gap: 10px; }
  header span + span { color: ${colors.tones.accent.foreground}; }
  header b { grid-area: badge; padding: 6px 14px; border-radius: 16px; font-size: 13px; }

  main { flex: 1; }
  main > * { margin-top: 20px; }

  footer { display: flex; align-items: center; gap: ${COLUMN_GAP}px; margin-top: 12px; padding-top: 12px; border-top: 1px solid ${colors.divider}; font-size: 11px; line-height: 16px; color: ${colors.textSecondary}; }
  footer p:first-child { flex: 1; }

  .pair, .names { display: grid; grid-template-columns: 1fr 1fr; column-gap: ${COLUMN_GAP}px; align-items: start; }

  table { width: 100%; table-layout: fixed; }
  tr { break-inside: avoid; }
  th { padding-block: 5px 8px; border-bottom: 2px solid ${colors.text}; vertical-align: bottom; }
  td { padding-block: 7px; border-bottom: 1px solid ${colors.divider}; }
  .title, .detail, .note { padding-inline-end: ${CELL_GAP}px; }
  td.detail, td.note { font-size: ${FONT_SIZES.caption}px; color: ${colors.textSecondary}; }
  .figure { font-weight: 700; text-align: end; }
  td.figure { font-variant-numeric: tabular-nums; white-space: nowrap; }
  .total td { border: 0; font-weight: 700; }
  .marked div { position: relative; padding-inline-start: 18px; }
  .marked i { position: absolute; top: 5px; inset-inline-start: 0; width: 10px; height: 10px; border-radius: 4px; }

  .counts { display: grid; grid-template-columns: repeat(var(--columns), auto); gap: 8px ${CELL_GAP}px; overflow-wrap: normal; padding: 14px ${PANEL_PADDING}px; border-radius: 16px; background: ${colors.field}; text-align: center; }
  .counts b { font-size: 20px; line-height: 26px; }

  .headline { display: flex; align-items: center; justify-content: space-between; gap: 0 16px; min-height: 80px; padding: 10px ${PANEL_PADDING}px; border-radius: 16px; background: ${colors.tones.accent.tint}; font-size: 17px; }
  .headline strong { font-size: min(34px, 620px / var(--length)); line-height: 44px; white-space: nowrap; }

  .shares { display: flex; gap: 2px; height: 10px; overflow: hidden; border-radius: 5px; }

  .notice { padding: 10px ${PANEL_PADDING}px; border-radius: 12px; font-size: ${FONT_SIZES.caption}px; }

  .calendar { display: grid; grid-template-columns: repeat(7, minmax(0, 1fr)); gap: 6px; text-align: center; white-space: nowrap; }
  .day { position: relative; height: 44px; padding-top: 4px; border: 1px solid transparent; border-radius: 12px; font-weight: 700; }
  .day span { display: block; font-size: 11px; line-height: 14px; }
  .day em { position: absolute; top: -7px; inset-inline-end: -3px; padding: 0 5px; border-radius: 8px; background: ${colors.accent}; color: ${colors.onAccent}; font-size: 10px; font-style: normal; line-height: 14px; }
  .day.blank { border-color: ${colors.divider}; }
  .day.unmarked, .legend .unmarked { border: 1px dashed ${colors.outline}; }
  .legend { display: flex; flex-wrap: wrap; justify-content: center; gap: 2px 16px; margin-top: 10px; }
  .legend small { display: flex; gap: 6px; }
  .legend b { min-width: 18px; padding: 0 4px; border-radius: 6px; font-size: 10px; text-align: center; }
`;
