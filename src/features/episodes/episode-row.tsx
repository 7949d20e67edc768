import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IntensityBadge } from '@/components/ui/intensity-badge';
import { PressTarget } from '@/components/ui/press-target';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { useDateFormatter, useTriggerNameResolver } from '@/features/journal/journal-hooks';
import type { TimelineEntry } from '@/features/journal/timeline';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/numbers';

export const EPISODE_LIST_PAGE_SIZE = 50;

const MAX_VISIBLE_TRIGGERS = 3;
/** Matches more code points than fit on one line, without laying out or reading aloud 2,000. */
const NOTES_PREVIEW_PATTERN = /^.{0,140}/u;

export function openEpisodeEditor(episodeId: string): void {
  router.navigate({ pathname: '/episode/[id]', params: { id: episodeId } });
}

function formatNotesPreview(notes: string): string {
  return notes.trim().replace(/\s+/g, ' ').match(NOTES_PREVIEW_PATTERN)?.[0] ?? '';
}

function listTriggerLabels(names: string[]): string[] {
  const hiddenCount = names.length - MAX_VISIBLE_TRIGGERS;
  return hiddenCount > 0 ? [...names.slice(0, MAX_VISIBLE_TRIGGERS), `+${hiddenCount}`] : names;
}

type Props = { entry: TimelineEntry; datePrefix?: string };

export const EpisodeRow = memo(function EpisodeRow({ entry, datePrefix }: Props): ReactNode {
  const colors = useColors();
  const formatter = useDateFormatter();
  const resolveTriggerNames = useTriggerNameResolver();
  const { id, intensity, durationMinutes, notes } = entry.episode;
  const time = formatter.formatTime(entry.minuteOfDay);
  const heading = datePrefix ? `${datePrefix} ${time}` : time;
  const triggerNames = resolveTriggerNames(entry.episode);
  const notesPreview = formatNotesPreview(notes);
  const labelParts = [
    heading,
    `intensity ${intensity}`,
    durationMinutes !== null && formatCount(durationMinutes, 'minute'),
    ...triggerNames,
    notesPreview,
  ];

  return (
    <PressTarget
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openEpisodeEditor(id)}
      style={[styles.row, { backgroundColor: colors.panel, borderColor: colors.hairline }]}
    >
      <IntensityBadge intensity={intensity} />
      <View style={styles.body}>
        <WrappingRow style={styles.details}>
          <AppText variant="controlStrong">{heading}</AppText>
          {durationMinutes !== null && <AppText variant="detail">{durationMinutes} min</AppText>}
          {listTriggerLabels(triggerNames).map((label, index) => (
            <AppText
              key={index}
              variant="compact"
              numberOfLines={1}
              style={[styles.trigger, { backgroundColor: colors.recessed }]}
            >
              {label}
            </AppText>
          ))}
        </WrappingRow>
        {notesPreview !== '' && (
          <AppText variant="detail" numberOfLines={1}>
            {notesPreview}
          </AppText>
        )}
      </View>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.x3,
    paddingHorizontal: SPACING.x3,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.control,
  },
  body: { flex: 1, gap: 2 },
  details: { columnGap: 6, rowGap: SPACING.x1 },
  trigger: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.x2,
    paddingVertical: 3,
    borderRadius: CORNER_RADIUS.badge,
    overflow: 'hidden',
  },
});
