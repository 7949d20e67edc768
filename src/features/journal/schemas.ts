import * as v from 'valibot';

export const MIN_INTENSITY = 1;
export const MAX_INTENSITY = 10;
export const MAX_DURATION_MINUTES = 1440;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_TRIGGER_COUNT = 100;
const MAX_TRIGGER_NAME_LENGTH = 30;

// These two bounds keep a full page of restored episodes under Android's 2 MB read limit.
const MAX_ID_LENGTH = 64;
const MAX_TRIGGER_IDS_PER_EPISODE = 2 * MAX_TRIGGER_COUNT;

/** The subset of ISO 8601 that every JavaScript engine parses to the same instant. */
const INSTANT_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)$/;

function isInstant(text: unknown): boolean {
  if (typeof text !== 'string' || !INSTANT_PATTERN.test(text)) return false;
  // `Date` reads 30 February as 2 March, so the day is compared after parsing.
  const dayOfMonth = Number(text.slice(8, 10));
  return dayOfMonth <= 28 || new Date(text.slice(0, 10)).getUTCDate() === dayOfMonth;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** A code point is one or two UTF-16 units, so most strings are decided by `length` alone. */
function fitsCodePointLimit(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= 2 * limit && countCodePoints(text) <= limit);
}

// These two run several times per episode at launch, and one check is faster than a pipeline.
const idSchema = v.custom<string>(
  (id) => typeof id === 'string' && id !== '' && id.length <= MAX_ID_LENGTH,
);
const instantSchema = v.custom<string>(isInstant);

const intensitySchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_INTENSITY),
  v.maxValue(MAX_INTENSITY),
);

export const durationSchema = v.message(
  v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_DURATION_MINUTES)),
  'Enter whole minutes, from 1 to 1,440.',
);

export const notesSchema = v.pipe(
  v.string(),
  v.check(
    (notes) => fitsCodePointLimit(notes, MAX_NOTES_LENGTH),
    'Notes can be up to 2,000 characters.',
  ),
);

export const triggerNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name.'),
  v.check(
    (name) => fitsCodePointLimit(name, MAX_TRIGGER_NAME_LENGTH),
    'A name can be up to 30 characters.',
  ),
  v.excludes(';', "A name can't contain a semicolon (;)."),
);

export const episodeSchema = v.object({
  id: idSchema,
  occurredAt: instantSchema,
  intensity: intensitySchema,
  durationMinutes: v.nullable(durationSchema),
  triggerIds: v.pipe(v.array(idSchema), v.maxLength(MAX_TRIGGER_IDS_PER_EPISODE)),
  notes: notesSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const triggerSchema = v.object({
  id: idSchema,
  name: triggerNameSchema,
  archived: v.boolean(),
  createdAt: instantSchema,
});

export const preferencesSchema = v.object({
  defaultIntensity: v.optional(intensitySchema, 5),
  hapticsEnabled: v.optional(v.boolean(), true),
  diagnosticsEnabled: v.optional(v.boolean(), true),
});

export const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const settingsSchema = v.object({
  ...preferencesSchema.entries,
  lastIntensity: v.nullish(intensitySchema),
  schemaVersion: versionSchema,
});

export type Episode = v.InferOutput<typeof episodeSchema>;
export type Trigger = v.InferOutput<typeof triggerSchema>;
export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_PREFERENCES: Preferences = v.getDefaults(preferencesSchema);

/** Returns the message of the first rule of `schema` that `input` breaks, or null. */
export function findSchemaError(schema: v.GenericSchema, input: unknown): string | null {
  return v.safeParse(schema, input).issues?.[0].message ?? null;
}
