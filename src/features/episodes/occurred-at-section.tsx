import type { ReactNode } from 'react';

import { InlineError } from '@/components/ui/inline-error';
import { LabelledSection } from '@/components/ui/labelled-section';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { EARLIEST_INPUT_DAY } from '@/features/journal/day-ranges';
import { useToday } from '@/features/journal/journal-hooks';
import { LocalTimeInput } from '@/features/journal/local-time-input';
import { toLocalTime, type LocalTime } from '@/lib/calendar-math';

type Props = { occurredAt: string; error: string | null; onChange(value: LocalTime): void };

export function OccurredAtSection({ occurredAt, error, onChange }: Props): ReactNode {
  const today = useToday();
  const inputProps = {
    value: toLocalTime(new Date(occurredAt)),
    selectableRange: { from: EARLIEST_INPUT_DAY, to: Math.max(today, EARLIEST_INPUT_DAY) },
    isInvalid: error !== null,
    onChange,
  };
  return (
    <LabelledSection label="When">
      <WrappingRow>
        <LocalTimeInput mode="date" label="Date" {...inputProps} />
        <LocalTimeInput mode="time" label="Time" {...inputProps} />
      </WrappingRow>
      <InlineError message={error} />
    </LabelledSection>
  );
}
