import { escape as escapeHtml } from 'html-escaper';

import { layoutBarChart } from '@/features/patterns/bar-chart-layout';
import {
  createBarSeries,
  describeTriggerTies,
  describeUntagged,
  listSummaryFigures,
  listTriggerFigures,
  NOT_RECORDED_TEXT,
  type BarSeries,
  type SummaryFigure,
} from '@/features/patterns/insight-labels';
import { MIN_EPISODES_FOR_CHARTS, type Insights } from '@/features/patterns/insights';
import { listStatements } from '@/features/patterns/statements';
import { TOP_TRIGGER_COUNT } from '@/features/patterns/trigger-insights';
import { layoutWeeklyChart, WEEKLY_CHART_TITLE } from '@/features/patterns/weekly-chart-layout';
import type { DateFormatter } from '@/lib/date-formatter';

import { HALF_COLUMN_WIDTH, REPORT_WIDTH } from './report-styles';
import { renderSvg } from './svg-markup';

const CHART_FONT_SIZE = 11;
/** A longer trigger name can wrap if its glyphs are wide. */
const MAX_SINGLE_LINE_NAME_LENGTH = 14;

/** The compact heights leave room on the first page for five trigger names that wrap. */
const PLOT_HEIGHTS = {
  regular: { weekly: 90, intensity: 96, lastRow: 56 },
  compact: { weekly: 60, intensity: 96, lastRow: 36 },
};

function hasLongNames({ rankedTriggers }: Insights): boolean {
  return rankedTriggers
    .slice(0, TOP_TRIGGER_COUNT)
    .some(({ trigger }) => trigger.name.length > MAX_SINGLE_LINE_NAME_LENGTH);
}

function renderFigure({ label, value, unit, basis }: SummaryFigure): string {
  const valueHtml =
    value === null
      ? `<b class="missing">${NOT_RECORDED_TEXT}</b>`
      : `<b>${unit ? `${value} ${unit.short}` : value}</b>`;
  return `<div><p class="label">${label}</p>${valueHtml}<p>${basis}</p></div>`;
}

function renderTopTriggers(insights: Insights): string {
  const { rankedTriggers } = insights;
  const rows = rankedTriggers.slice(0, TOP_TRIGGER_COUNT).map((statistics) => {
    const figures = listTriggerFigures(statistics).join(' · ');
    const name = escapeHtml(statistics.trigger.name);
    const percent = (statistics.count / rankedTriggers[0].count) * 100;
    return `<div class="trigger"><p><bdi>${name}</bdi><span>${figures}</span></p><div style="width:${percent}%"></div></div>`;
  });
  const footnote = [describeTriggerTies(insights), describeUntagged(insights)].filter(Boolean);
  const className = hasLongNames(insights) ? 'long-names' : '';
  return `<section class="${className}"><h2>Top triggers</h2>${rows.join('')}<p class="footnote">${footnote.join(' ')}</p></section>`;
}

function renderBarChart({ title, bars }: BarSeries, plotHeight: number): string {
  const options = { width: HALF_COLUMN_WIDTH, plotHeight, fontSize: CHART_FONT_SIZE };
  return `<section><h2>${title}</h2>${renderSvg(layoutBarChart(bars, options))}</section>`;
}

function renderWeeklyChart(
  { weeks }: Insights,
  plotHeight: number,
  formatter: DateFormatter,
): string {
  const options = { width: REPORT_WIDTH, plotHeight, fontSize: CHART_FONT_SIZE, formatter };
  const layout = layoutWeeklyChart(weeks, options);
  return `<h2>${WEEKLY_CHART_TITLE}</h2>${renderSvg(layout)}<p class="footnote">${layout.caption}</p>`;
}

function renderColumns(...sections: string[]): string {
  return `<div class="columns unbroken">${sections.join('')}</div>`;
}

export function renderSummary(insights: Insights, formatter: DateFormatter): string {
  const figures = `<div class="figures">${listSummaryFigures(insights).map(renderFigure).join('')}</div>`;
  if (insights.episodeCount < MIN_EPISODES_FOR_CHARTS) return figures + renderTopTriggers(insights);

  const statements = listStatements(insights, 'in this range');
  const series = createBarSeries(insights, formatter);
  const heights = hasLongNames(insights) ? PLOT_HEIGHTS.compact : PLOT_HEIGHTS.regular;
  return [
    figures,
    ...statements.map((statement) => `<p>${escapeHtml(statement)}</p>`),
    renderWeeklyChart(insights, heights.weekly, formatter),
    renderColumns(renderTopTriggers(insights), renderBarChart(series.intensity, heights.intensity)),
    renderColumns(
      renderBarChart(series.timeOfDay, heights.lastRow),
      renderBarChart(series.weekday, heights.lastRow),
    ),
  ].join('');
}
