import { COLOR_SCHEMES } from '@/constants/colors';
import { SHADES } from '@/constants/intensity-shades';

const COLORS = COLOR_SCHEMES.light;

/** In CSS pixels. It fits the narrowest case: A4 in WebKit, which prints a pixel at 0.8 points. */
export const REPORT_WIDTH = 636;
export const HALF_COLUMN_WIDTH = 304;

const SANS_SERIF = "-apple-system, 'Helvetica Neue', Roboto, 'Noto Sans', Arial, sans-serif";

const SHADE_RULES = SHADES.map(
  ({ background, foreground }) =>
    `.${background} { background: ${COLORS[background]}; color: ${COLORS[foreground]}; }`,
).join('\n');

const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${REPORT_WIDTH}px; margin: 0 auto; font: 12px/17px ${SANS_SERIF}; color: ${COLORS.primaryText}; overflow-wrap: break-word; }
h1 { font: 600 28px/36px Georgia, 'Noto Serif', serif; }
h2 { margin: 14px 0 6px; padding-bottom: 3px; border-bottom: 1px solid ${COLORS.fieldBorder}; font-size: 14px; line-height: 18px; break-after: avoid; page-break-after: avoid; }
svg { display: block; }
.secondary { color: ${COLORS.secondaryText}; }
.footnote { font-size: 10px; line-height: 14px; color: ${COLORS.secondaryText}; }
.unbroken { break-inside: avoid; page-break-inside: avoid; }
.same-page { margin-top: 20px; }
.new-page { break-before: page; page-break-before: always; }
.columns::after, .figures::after, .row::after { content: ''; display: block; clear: both; }
.columns > * { float: left; width: ${HALF_COLUMN_WIDTH}px; }
.columns > * + * { float: right; }

.figures { margin: 12px 0 10px; padding: 11px 0 11px 18px; border-radius: 12px; background: ${COLORS.featuredPanel}; border: 1px solid ${COLORS.hairline}; }
.figures > div { float: left; width: 33.3%; }
.figures b { display: block; font-size: 26px; line-height: 33px; }
.figures b.missing { font-size: 16px; }
.label { font-size: 10px; font-weight: 600; letter-spacing: 0.4px; text-transform: uppercase; color: ${COLORS.secondaryText}; }
.trigger { margin-bottom: 4px; }
.trigger span { float: right; margin-left: 8px; font-size: 11px; color: ${COLORS.secondaryText}; }
.trigger div { clear: both; height: 5px; min-width: 5px; border-radius: 3px; background: ${COLORS.chartBar}; }
footer { margin-top: 12px; }

.months { white-space: nowrap; }
.month { display: inline-block; vertical-align: top; }
.legend { margin-top: 6px; }
.legend b, .row b { display: inline-block; min-width: 24px; padding: 0 5px; border-radius: 5px; font-size: 11px; line-height: 17px; text-align: center; }
.legend b { margin-right: 3px; font-size: 10px; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { text-align: left; font-weight: 400; }
.row { padding: 4px 0; border-bottom: 1px solid ${COLORS.hairline}; }
.row > span { float: left; padding-right: 8px; }
.date { width: 92px; }
.time { width: 66px; }
.intensity { width: 68px; }
.minutes { width: 40px; }
.triggers { width: 370px; }
.with-notes .triggers { width: 130px; }
.notes { margin-left: 396px; white-space: pre-wrap; unicode-bidi: plaintext; text-align: start; }
${SHADE_RULES}`;

/** `cssMargin` is in points, or null when the printer adds the page margin itself. */
export function buildReportCss(cssMargin: number | null): string {
  if (cssMargin === null) return CONTENT_RULES;
  const pageNumber = `content: 'Page ' counter(page) ' of ' counter(pages); font: 10px ${SANS_SERIF}; color: ${COLORS.secondaryText};`;
  return `@page { margin: ${cssMargin}pt; @bottom-center { ${pageNumber} } }${CONTENT_RULES}`;
}
