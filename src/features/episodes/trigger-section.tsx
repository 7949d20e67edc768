import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';

import { InlineButton } from '@/components/ui/inline-button';
import { LabelledSection } from '@/components/ui/labelled-section';
import { OptionButton } from '@/components/ui/option-button';
import { TextEntry } from '@/components/ui/text-entry';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { useJournalState, useTriggers } from '@/features/journal/journal-hooks';
import type { Trigger } from '@/features/journal/schemas';
import type { Timeline } from '@/features/journal/timeline';
import { sortTriggersByName } from '@/features/journal/trigger-names';
import { countTriggerUsage } from '@/features/journal/trigger-usage';

import { hasNewTriggerName, type EpisodeDraft } from './episode-draft';

const COLLAPSED_TRIGGER_COUNT = 12;
const USAGE_SAMPLE_SIZE = 200;

/** Returns the ids of the triggers that recent episodes use most. */
function listFrequentIds(timeline: Timeline, triggers: readonly Trigger[]): string[] {
  return countTriggerUsage(timeline.slice(-USAGE_SAMPLE_SIZE), triggers)
    .sort((left, right) => right.episodeCount - left.episodeCount)
    .slice(0, COLLAPSED_TRIGGER_COUNT)
    .map(({ trigger }) => trigger.id);
}

type Props = {
  draft: EpisodeDraft;
  /** These triggers stay selectable even if they are archived. */
  originalIds: readonly string[];
  error: string | null;
  onChange(changes: Partial<EpisodeDraft>): void;
  onSubmitNewTrigger(): void;
};

export function TriggerSection(props: Props): ReactNode {
  const { draft, originalIds, error, onChange, onSubmitNewTrigger } = props;
  const { triggerIds } = draft;
  const timeline = useJournalState((state) => state.timeline);
  const triggers = useTriggers();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  // The compiler would key these on `draft`, which changes with every keystroke.
  const selectable = useMemo(
    () =>
      sortTriggersByName(triggers).filter(
        (trigger) => !trigger.archived || originalIds.includes(trigger.id),
      ),
    [triggers, originalIds],
  );
  const frequentIds = useMemo(() => listFrequentIds(timeline, selectable), [timeline, selectable]);
  const collapsedIds = [...frequentIds, ...originalIds, ...triggerIds];
  const visible = selectable.filter((trigger) => isExpanded || collapsedIds.includes(trigger.id));
  const canSubmit = hasNewTriggerName(draft) && error === null;

  function toggleTrigger(triggerId: string): void {
    const otherIds = triggerIds.filter((id) => id !== triggerId);
    onChange({ triggerIds: triggerIds.includes(triggerId) ? otherIds : [...otherIds, triggerId] });
  }

  return (
    <LabelledSection label="Triggers">
      <WrappingRow>
        {visible.map((trigger) => (
          <OptionButton
            key={trigger.id}
            role="checkbox"
            label={trigger.name}
            isSelected={triggerIds.includes(trigger.id)}
            onPress={() => toggleTrigger(trigger.id)}
          />
        ))}
        {!isAdding && (
          <OptionButton
            role="button"
            icon={Plus}
            label="New tag"
            onPress={() => setIsAdding(true)}
          />
        )}
        {(isExpanded || visible.length < selectable.length) && (
          <InlineButton
            label={isExpanded ? 'Show fewer' : `Show all ${selectable.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </WrappingRow>
      {isAdding && (
        <TextEntry
          label="New tag name"
          placeholder="New tag name"
          autoFocus
          returnKeyType="done"
          value={draft.newTriggerName}
          onChangeText={(newTriggerName) => onChange({ newTriggerName })}
          onSubmitEditing={canSubmit ? onSubmitNewTrigger : undefined}
          error={error}
          suffix={<InlineButton label="Add" isDisabled={!canSubmit} onPress={onSubmitNewTrigger} />}
        />
      )}
    </LabelledSection>
  );
}
