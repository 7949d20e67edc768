import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { OptionButton } from '@/components/ui/option-button';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { IntensityPicker } from '@/features/episodes/intensity-picker';
import { useTriggers } from '@/features/journal/journal-hooks';
import { RangePicker } from '@/features/journal/range-controls';
import { sortTriggersByName } from '@/features/journal/trigger-names';
import { useRangeSelection } from '@/features/journal/use-range-selection';

import type { HistoryFilters } from './history-query';

type Props = { filters: HistoryFilters; onApply(changes: Partial<HistoryFilters>): void };

export function DatesFilterForm({ filters, onApply }: Props): ReactNode {
  const dates = useRangeSelection(filters.dates);
  return (
    <>
      <RangePicker {...dates} />
      <ActionButton
        label="Apply"
        isDisabled={dates.error !== null}
        onPress={() => onApply({ dates: dates.selection })}
      />
    </>
  );
}

export function TriggerFilterForm({ filters, onApply }: Props): ReactNode {
  const triggers = useTriggers();
  const options = [{ id: null, name: 'Any trigger' }, ...sortTriggersByName(triggers)];
  return (
    <WrappingRow role="radiogroup" aria-label="Trigger">
      {options.map(({ id, name }) => (
        <OptionButton
          key={id}
          role="radio"
          label={name}
          isSelected={id === filters.triggerId}
          onPress={() => onApply({ triggerId: id })}
        />
      ))}
    </WrappingRow>
  );
}

export function IntensityFilterForm({ filters, onApply }: Props): ReactNode {
  return (
    <>
      <AppText variant="detail">Show episodes at this intensity or higher.</AppText>
      <IntensityPicker
        label="Minimum intensity"
        value={filters.minIntensity}
        onChange={(minIntensity) => onApply({ minIntensity })}
      />
    </>
  );
}
