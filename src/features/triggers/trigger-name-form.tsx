import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { InlineButton } from '@/components/ui/inline-button';
import { TextEntry } from '@/components/ui/text-entry';
import { useTriggers } from '@/features/journal/journal-hooks';
import type { Trigger } from '@/features/journal/schemas';
import { findTriggerNameError } from '@/features/journal/trigger-names';
import { useWriteErrorHandler } from '@/features/journal/use-write-error-handler';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';

type Props = {
  label: string;
  submitLabel: string;
  /** The trigger to rename. Without it, the form names a new trigger. */
  trigger?: Trigger;
  onSubmit(name: string): Promise<unknown>;
};

export function TriggerNameForm({ label, submitLabel, trigger, onSubmit }: Props): ReactNode {
  const triggers = useTriggers();
  const handleWriteError = useWriteErrorHandler();
  const { isRunning, runTask } = useExclusiveTask();
  // Null until the user types or submits, so an untouched form shows no error.
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? trigger?.name ?? '';
  const error = findTriggerNameError(name, triggers, trigger?.id);

  function submitName(): void {
    setTypedName(name);
    if (error) return;
    Keyboard.dismiss();
    runTask(() => onSubmit(name).then(() => setTypedName(null)), handleWriteError);
  }

  return (
    <TextEntry
      label={label}
      placeholder={label}
      returnKeyType="done"
      value={name}
      onChangeText={setTypedName}
      onSubmitEditing={submitName}
      error={typedName === null || isRunning ? null : error}
      suffix={<InlineButton label={submitLabel} onPress={submitName} />}
    />
  );
}
