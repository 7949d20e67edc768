import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { CloseButton } from '@/components/ui/close-button';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { TitleBar } from '@/components/ui/title-bar';
import { useToast } from '@/components/ui/toast-provider';
import { useConfirmation } from '@/components/ui/use-confirmation';
import type { EpisodeFields } from '@/features/journal/episode-actions';
import { useJournal, useJournalState, useTriggers } from '@/features/journal/journal-hooks';
import { useWriteErrorHandler } from '@/features/journal/use-write-error-handler';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';

import { DurationSection } from './duration-section';
import {
  createDraft,
  hasNewTriggerName,
  hasUnsavedChanges,
  resolveOccurredAt,
  toEpisodeFields,
  validateDraft,
  type EpisodeDraft,
} from './episode-draft';
import { IntensitySection } from './intensity-section';
import { NotesSection } from './notes-section';
import { OccurredAtSection } from './occurred-at-section';
import { TriggerSection } from './trigger-section';
import { useDiscardGuard } from './use-discard-guard';

/** `episodeId` is null for an episode that is not stored yet. */
type Props = { episodeId: string | null; original: EpisodeFields };

export function EpisodeEditor({ episodeId, original }: Props): ReactNode {
  const journal = useJournal();
  const triggers = useTriggers();
  const zoneSignature = useJournalState((state) => state.zoneSignature);
  const handleWriteError = useWriteErrorHandler();
  const { dismissToast } = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const [draft, setDraft] = useState(() => createDraft(original));
  const [now, setNow] = useState(() => new Date());
  const { isClosing, closeEditor } = useDiscardGuard(
    hasUnsavedChanges(draft, original),
    requestConfirmation,
  );
  const errors = validateDraft(draft, { original, triggers, now });

  function updateDraft(changes: Partial<EpisodeDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setNow(new Date());
  }

  function runWrite(task: () => Promise<unknown>): void {
    // The keyboard would cover an error toast, and an earlier one no longer applies.
    Keyboard.dismiss();
    dismissToast();
    runTask(task, handleWriteError);
  }

  /** Stores and selects the typed trigger, if there is one. Returns the selected trigger ids. */
  async function storeNewTrigger(): Promise<string[]> {
    if (!hasNewTriggerName(draft)) return draft.triggerIds;
    const trigger = await journal.createTrigger(draft.newTriggerName);
    const triggerIds = [...draft.triggerIds, trigger.id];
    updateDraft({ triggerIds, newTriggerName: '' });
    return triggerIds;
  }

  async function saveEpisode(): Promise<void> {
    const triggerIds = await storeNewTrigger();
    const fields = { ...toEpisodeFields(draft), triggerIds };
    if (episodeId === null) await journal.createEpisode(fields);
    else if (hasUnsavedChanges(draft, original)) await journal.updateEpisode(episodeId, fields);
    closeEditor();
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this episode?',
      message: "This can't be undone.",
      confirmLabel: 'Delete episode',
      isDestructive: true,
    });
    if (isConfirmed) runWrite(() => journal.deleteEpisode(id).then(closeEditor));
  }

  const saveButton = (
    <ActionButton
      label="Save"
      isDisabled={isRunning || isClosing || Object.values(errors).some(Boolean)}
      onPress={() => runWrite(saveEpisode)}
    />
  );

  return (
    <ScrollScreen hasTextInput footer={saveButton}>
      <TitleBar title="Episode" trailing={<CloseButton />} />
      <OccurredAtSection
        key={zoneSignature}
        occurredAt={draft.occurredAt}
        error={errors.occurredAt}
        onChange={(picked) =>
          updateDraft({ occurredAt: resolveOccurredAt(picked, original.occurredAt) })
        }
      />
      <IntensitySection
        intensity={draft.intensity}
        onChange={(intensity) => updateDraft({ intensity })}
      />
      <DurationSection draft={draft} now={now} error={errors.duration} onChange={updateDraft} />
      <TriggerSection
        draft={draft}
        originalIds={original.triggerIds}
        error={isRunning ? null : errors.newTriggerName}
        onChange={updateDraft}
        onSubmitNewTrigger={() => runWrite(storeNewTrigger)}
      />
      <NotesSection
        notes={draft.notes}
        error={errors.notes}
        onChange={(notes) => updateDraft({ notes })}
      />
      {episodeId !== null && (
        <ActionButton
          variant="plainDestructive"
          label="Delete"
          onPress={() => confirmDeletion(episodeId)}
        />
      )}
      {confirmationDialog}
    </ScrollScreen>
  );
}
