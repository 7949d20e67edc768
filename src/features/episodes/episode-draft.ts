import { EARLIEST_INPUT_DAY } from '@/features/journal/day-ranges';
import type { EpisodeFields } from '@/features/journal/episode-actions';
import {
  durationSchema,
  findSchemaError,
  notesSchema,
  type Trigger,
} from '@/features/journal/schemas';
import { findTriggerNameError } from '@/features/journal/trigger-names';
import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  toInstant,
  toLocalTime,
  type LocalTime,
} from '@/lib/calendar-math';

/** The editor's form state. Text is kept as typed, valid or not. */
export type EpisodeDraft = Omit<EpisodeFields, 'durationMinutes'> & {
  hasDuration: boolean;
  durationText: string;
  newTriggerName: string;
};

export type DraftErrors = Record<
  'occurredAt' | 'duration' | 'newTriggerName' | 'notes',
  string | null
>;

export function createDraft(fields: EpisodeFields): EpisodeDraft {
  const { occurredAt, intensity, durationMinutes, triggerIds, notes } = fields;
  return {
    occurredAt,
    intensity,
    triggerIds,
    notes,
    hasDuration: durationMinutes !== null,
    durationText: String(durationMinutes ?? ''),
    newTriggerName: '',
  };
}

/** Returns null for blank `text`, and NaN for anything but digits: `Number` would accept "1e2". */
function parseMinutes(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function toEpisodeFields(draft: EpisodeDraft): EpisodeFields {
  const { occurredAt, intensity, triggerIds, notes } = draft;
  const durationMinutes = draft.hasDuration ? parseMinutes(draft.durationText) : null;
  return { occurredAt, intensity, durationMinutes, triggerIds, notes };
}

/**
 * Returns `originalOccurredAt` itself when `picked` is its local time. That preserves its seconds,
 * and its UTC offset in an hour that DST repeats.
 */
export function resolveOccurredAt(picked: LocalTime, originalOccurredAt: string): string {
  const original = toLocalTime(new Date(originalOccurredAt));
  const isUnchanged =
    picked.dayIndex === original.dayIndex && picked.minuteOfDay === original.minuteOfDay;
  return isUnchanged ? originalOccurredAt : toInstant(picked).toISOString();
}

function findOccurredAtError(occurredAt: string, now: Date): string | null {
  const instant = new Date(occurredAt);
  if (instant.getTime() > now.getTime() + MS_PER_MINUTE) return "The time can't be in the future.";
  if (toLocalTime(instant).dayIndex < EARLIEST_INPUT_DAY) return 'Choose a date in 2000 or later.';
  return null;
}

export function hasNewTriggerName(draft: EpisodeDraft): boolean {
  return draft.newTriggerName.trim() !== '';
}

type ValidationContext = { original: EpisodeFields; triggers: readonly Trigger[]; now: Date };

/** An unchanged `occurredAt` is not validated, so a clock change cannot block an edit. */
export function validateDraft(draft: EpisodeDraft, context: ValidationContext): DraftErrors {
  const { occurredAt, durationMinutes, notes } = toEpisodeFields(draft);
  const isTimeChanged = occurredAt !== context.original.occurredAt;
  return {
    occurredAt: isTimeChanged ? findOccurredAtError(occurredAt, context.now) : null,
    duration: durationMinutes === null ? null : findSchemaError(durationSchema, durationMinutes),
    newTriggerName: hasNewTriggerName(draft)
      ? findTriggerNameError(draft.newTriggerName, context.triggers)
      : null,
    notes: findSchemaError(notesSchema, notes),
  };
}

export function hasUnsavedChanges(draft: EpisodeDraft, original: EpisodeFields): boolean {
  const fields = toEpisodeFields(draft);
  return (
    fields.occurredAt !== original.occurredAt ||
    fields.intensity !== original.intensity ||
    fields.durationMinutes !== original.durationMinutes ||
    fields.notes !== original.notes ||
    fields.triggerIds.length !== original.triggerIds.length ||
    fields.triggerIds.some((id) => !original.triggerIds.includes(id)) ||
    hasNewTriggerName(draft)
  );
}

/** Returns the duration of an episode that ends at `now`, or null unless it is under a day old. */
export function computeElapsedMinutes(occurredAt: string, now: Date): number | null {
  const elapsedMs = now.getTime() - Date.parse(occurredAt);
  if (elapsedMs < 0 || elapsedMs >= MS_PER_DAY) return null;
  return Math.max(1, Math.round(elapsedMs / MS_PER_MINUTE));
}
