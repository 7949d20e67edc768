import { PRINT_COLORS } from '@/constants/colors';
import { SHADES } from '@/constants/intensity-shades';

/** In CSS pixels. It fits the narrowest case: A4 in WebKit, which prints a pixel at 0.8 points. */
export const REPORT_WIDTH = 636;
export const HALF_COLUMN_WIDTH = 304;

const SANS_SERIF = "-apple-system, 'Helvetica Neue', Roboto, 'Noto Sans', Arial, sans-serif";

const SHADE_RULES = SHADES.map(
  ({ background, foreground }) =>
    `.${background} { background: ${PRINT_COLORS[background]}; color: ${PRINT_COLORS[foreground]}; }`,
).join('\n');

/** Columns are table cells. Floats are painted out of order, which scrambles the PDF's text layer. */
const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${REPORT_WIDTH}px; margin: 0 auto; font: 12px/17px ${SANS_SERIF}; color: ${PRINT_COLORS.primaryText}; overflow-wrap: break-word; }
h1 { font: 600 28px/36px Georgia, 'Noto Serif', serif; }
h2 { margin: 14px 0 6px; padding-bottom: 3px; border-bottom: 1px solid ${PRINT_COLORS.fieldBorder}; font-size: 14px; line-height: 18px; break-after: avoid; page-break-after: avoid; }
svg { display: block; }
.secondary { color: ${PRINT_COLORS.secondaryText}; }
.footnote { font-size: 10px; line-height: 14px; color: ${PRINT_COLORS.secondaryText}; }
p.footnote { margin-top: 4px; }
.unbroken { break-inside: avoid; page-break-inside: avoid; }
.new-page { break-before: page; page-break-before: always; }
.columns, .figures, .row { display: table; table-layout: fixed; border-collapse: separate; border-spacing: 0; width: 100%; }
.columns > *, .figures > *, .row > * { display: table-cell; vertical-align: top; }
.columns > :first-child { padding-right: ${REPORT_WIDTH - 2 * HALF_COLUMN_WIDTH}px; }
.columns > :last-child { width: ${HALF_COLUMN_WIDTH}px; }

.figures { margin: 12px 0 10px; padding: 11px 0 11px 18px; border-radius: 12px; background: ${PRINT_COLORS.featuredPanel}; border: 1px solid ${PRINT_COLORS.hairline}; }
.figures b { display: block; font-size: 26px; line-height: 33px; }
.figures b.missing { font-size: 16px; }
.label { font-size: 10px; font-weight: 600; letter-spacing: 0.4px; text-transform: uppercase; color: ${PRINT_COLORS.secondaryText}; }
.trigger { margin-bottom: 4px; }
.trigger p { display: flex; justify-content: space-between; line-height: 14px; padding: 1px 0 2px; }
.trigger bdi { min-width: 0; }
.long-names bdi { font-size: 10px; line-height: 12px; }
.trigger span { flex: none; margin-left: 8px; font-size: 11px; color: ${PRINT_COLORS.secondaryText}; }
.trigger div { height: 5px; min-width: 5px; border-radius: 3px; background: ${PRINT_COLORS.chartBar}; }
footer { margin-top: 12px; }

.months { white-space: nowrap; }
.month { display: inline-block; vertical-align: top; }
.legend b, .row b { display: inline-block; min-width: 24px; padding: 0 5px; border-radius: 5px; font-size: 11px; line-height: 17px; text-align: center; }
.legend b { margin-right: 3px; font-size: 10px; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { text-align: left; font-weight: 400; }
.entry { padding: 4px 0; border-bottom: 1px solid ${PRINT_COLORS.hairline}; }
.row > span { padding-right: 8px; }
.date { width: 92px; }
.time { width: 66px; }
.intensity { width: 68px; }
.minutes { width: 40px; }
.with-notes .triggers { width: 130px; }
.notes { white-space: pre-wrap; unicode-bidi: plaintext; text-align: start; }
.entry > .notes { margin: 3px 0 2px 92px; }
${SHADE_RULES}`;

/** `cssMargin` is in points, or null when the printer adds the page margin itself. */
export function buildReportCss(cssMargin: number | null): string {
  if (cssMargin === null) return CONTENT_RULES;
  const pageNumber = `content: 'Page ' counter(page) ' of ' counter(pages); font: 10px ${SANS_SERIF}; color: ${PRINT_COLORS.secondaryText};`;
  return `@page { margin: ${cssMargin}pt; @bottom-center { ${pageNumber} } }${CONTENT_RULES}`;
}
