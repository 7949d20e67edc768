import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { LabelledSection } from '@/components/ui/labelled-section';
import { EPISODE_LIST_PAGE_SIZE, EpisodeRow } from '@/features/episodes/episode-row';
import { useDateFormatter } from '@/features/journal/journal-hooks';
import { selectRange, type Timeline } from '@/features/journal/timeline';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { DayIndex } from '@/lib/calendar-math';
import { formatCount, formatDecimal } from '@/lib/numbers';

import { computeDayMean, summarizeDays } from './day-summaries';

type Props = { timeline: Timeline; dayIndex: DayIndex };

export function DayEpisodeList({ timeline, dayIndex }: Props): ReactNode {
  const formatter = useDateFormatter();
  const [limit, setLimit] = useState(EPISODE_LIST_PAGE_SIZE);
  const range = { from: dayIndex, to: dayIndex };
  const entries = selectRange(timeline, range);
  const summary = summarizeDays(timeline, range).get(dayIndex);
  const date = formatter.formatDay(dayIndex, 'weekdayDayMonth');
  const label = `${date} · ${formatCount(entries.length, 'episode')}`;
  useAnnouncement(label);

  return (
    <LabelledSection label={label}>
      {entries
        .slice(-limit)
        .reverse()
        .map((entry) => (
          <EpisodeRow key={entry.episode.id} entry={entry} />
        ))}
      {entries.length > limit && (
        <ActionButton
          variant="plain"
          label="Show more"
          onPress={() => setLimit(limit + EPISODE_LIST_PAGE_SIZE)}
        />
      )}
      {!summary && <AppText variant="detail">Nothing was logged on this day.</AppText>}
      {summary && summary.count > 1 && (
        <AppText variant="detail">
          Highest {summary.maxIntensity}, mean {formatDecimal(computeDayMean(summary))}
        </AppText>
      )}
    </LabelledSection>
  );
}
