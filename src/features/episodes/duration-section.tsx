import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InlineButton } from '@/components/ui/inline-button';
import { TextEntry } from '@/components/ui/text-entry';
import { ToggleRow } from '@/components/ui/toggle-row';

import { computeElapsedMinutes, type EpisodeDraft } from './episode-draft';

type Props = {
  draft: EpisodeDraft;
  now: Date;
  error: string | null;
  onChange(changes: Partial<EpisodeDraft>): void;
};

export function DurationSection({ draft, now, error, onChange }: Props): ReactNode {
  const canEndNow = computeElapsedMinutes(draft.occurredAt, now) !== null;

  function fillElapsedMinutes(): void {
    const minutes = computeElapsedMinutes(draft.occurredAt, new Date());
    onChange({ durationText: String(minutes ?? draft.durationText) });
  }

  return (
    <View>
      <ToggleRow
        label="Duration"
        labelVariant="caption"
        isOn={draft.hasDuration}
        onChange={(hasDuration) => onChange({ hasDuration })}
      />
      {draft.hasDuration && (
        <TextEntry
          label="Duration in minutes"
          placeholder="How long it lasted"
          inputMode="numeric"
          returnKeyType="done"
          value={draft.durationText}
          onChangeText={(durationText) => onChange({ durationText })}
          error={error}
          suffix={<AppText variant="detail">minutes</AppText>}
        />
      )}
      {draft.hasDuration && canEndNow && (
        <View style={styles.shortcut}>
          <InlineButton label="Ended now" onPress={fillElapsedMinutes} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'flex-start' },
});
