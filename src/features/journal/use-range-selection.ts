import { useState } from 'react';

import type { DayRange } from '@/lib/calendar-math';

import {
  findRangeError,
  getSelectableRange,
  resolveRange,
  type RangeSelection,
} from './day-ranges';
import { useJournalState, useToday } from './journal-hooks';

export type RangeSelectionState = {
  selection: RangeSelection;
  /** The days that `selection` resolves to. */
  range: DayRange;
  selectableRange: DayRange;
  error: string | null;
  onChange(selection: RangeSelection): void;
};

/** Holds the state of a `RangePicker`. */
export function useRangeSelection(initialSelection: RangeSelection): RangeSelectionState {
  const timeline = useJournalState((state) => state.timeline);
  const today = useToday();
  const [selection, setSelection] = useState(initialSelection);
  const range = resolveRange(selection, timeline, today);
  const selectableRange = getSelectableRange(timeline, today);
  const error = findRangeError(range, selectableRange);
  return { selection, range, selectableRange, error, onChange: setSelection };
}
