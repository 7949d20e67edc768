import {
  findSchemaError,
  MAX_TRIGGER_COUNT,
  triggerNameSchema,
  type Episode,
  type Trigger,
} from './schemas';

/** Two names are duplicates when their keys are equal. */
export function toNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Sorts by code unit, because `localeCompare` gives different orders on different devices. */
export function sortTriggersByName(triggers: readonly Trigger[]): Trigger[] {
  return triggers
    .map((trigger) => ({ trigger, key: toNameKey(trigger.name) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ trigger }) => trigger);
}

/** Validates `name` for a new trigger, or for the trigger `renamedId` when that is given. */
export function findTriggerNameError(
  name: string,
  triggers: readonly Trigger[],
  renamedId?: string,
): string | null {
  const schemaError = findSchemaError(triggerNameSchema, name);
  if (schemaError) return schemaError;

  const key = toNameKey(name);
  const duplicate = triggers.find(
    (trigger) => trigger.id !== renamedId && toNameKey(trigger.name) === key,
  );
  if (duplicate) {
    return `“${duplicate.name}” already exists${duplicate.archived ? ' and is archived' : ''}.`;
  }
  if (renamedId === undefined && triggers.length >= MAX_TRIGGER_COUNT) {
    return 'You can have up to 100 triggers. Delete one to add another.';
  }
  return null;
}

export type TriggerNameResolver = (episode: Episode) => string[];

/** The resolver lists an episode's trigger names in name order and skips unknown ids. */
export function createTriggerNameResolver(triggers: readonly Trigger[]): TriggerNameResolver {
  const sortedTriggers = sortTriggersByName(triggers);
  const resolveIndexes = createTriggerIndexResolver(sortedTriggers);
  return (episode) =>
    resolveIndexes(episode)
      .sort((left, right) => left - right)
      .map((index) => sortedTriggers[index].name);
}

/** The resolver maps an episode's trigger ids to distinct indexes into `triggers`. */
export function createTriggerIndexResolver(
  triggers: readonly Trigger[],
): (episode: Episode) => number[] {
  const indexById = new Map(triggers.map((trigger, index) => [trigger.id, index]));
  return ({ triggerIds }) => {
    const indexes: number[] = [];
    for (let position = 0; position < triggerIds.length; position++) {
      const index = indexById.get(triggerIds[position]);
      if (index !== undefined && !indexes.includes(index)) indexes.push(index);
    }
    return indexes;
  };
}
