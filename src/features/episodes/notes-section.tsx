import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { LabelledSection } from '@/components/ui/labelled-section';
import { TextEntry } from '@/components/ui/text-entry';
import { countCodePoints, MAX_NOTES_LENGTH } from '@/features/journal/schemas';

type Props = { notes: string; error: string | null; onChange(notes: string): void };

export function NotesSection({ notes, error, onChange }: Props): ReactNode {
  const counter = (
    <AppText variant="footnote" color={error ? 'destructive' : undefined}>
      {countCodePoints(notes)} / {MAX_NOTES_LENGTH}
    </AppText>
  );
  return (
    <LabelledSection label="Notes" accessory={counter}>
      <TextEntry
        label="Notes"
        placeholder="Anything you want to remember"
        multiline
        value={notes}
        onChangeText={onChange}
        error={error}
      />
    </LabelledSection>
  );
}
