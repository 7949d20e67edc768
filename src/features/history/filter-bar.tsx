import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/dialog';
import { OptionButton } from '@/components/ui/option-button';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { formatPreset, type RangeSelection } from '@/features/journal/day-ranges';
import { useDateFormatter, useTriggers } from '@/features/journal/journal-hooks';
import type { DateFormatter } from '@/lib/date-formatter';

import { DatesFilterForm, IntensityFilterForm, TriggerFilterForm } from './filter-forms';
import { NO_FILTERS, type HistoryFilters } from './history-query';

const FILTER_CONTROLS = [
  { field: 'dates', title: 'Dates', Form: DatesFilterForm },
  { field: 'triggerId', title: 'Trigger', Form: TriggerFilterForm },
  { field: 'minIntensity', title: 'Intensity', Form: IntensityFilterForm },
] as const;

function formatDates(dates: RangeSelection, formatter: DateFormatter): string {
  if (typeof dates === 'string') return formatPreset(dates);
  return [dates.from, dates.to]
    .map((day) => formatter.formatDay(day, 'shortDayMonthYear'))
    .join(' – ');
}

type Props = { filters: HistoryFilters; onChange(filters: HistoryFilters): void };

export function FilterBar({ filters, onChange }: Props): ReactNode {
  const formatter = useDateFormatter();
  const triggers = useTriggers();
  const [openField, setOpenField] = useState<keyof HistoryFilters | null>(null);
  const valueTexts = {
    dates: formatDates(filters.dates, formatter),
    triggerId: triggers.find((trigger) => trigger.id === filters.triggerId)?.name ?? '',
    minIntensity: `${filters.minIntensity} and up`,
  };

  function applyChanges(changes: Partial<HistoryFilters>): void {
    setOpenField(null);
    onChange({ ...filters, ...changes });
  }

  return (
    <WrappingRow>
      {FILTER_CONTROLS.map(({ field, title, Form }) => {
        const isActive = filters[field] !== NO_FILTERS[field];
        return (
          <View key={field} style={styles.control}>
            <OptionButton
              role="button"
              label={isActive ? valueTexts[field] : title}
              accessibleName={isActive ? `${title}: ${valueTexts[field]}` : title}
              trailingIcon={ChevronDown}
              isSelected={isActive}
              onPress={() => setOpenField(field)}
              style={!isActive && styles.compactButton}
            />
            <Dialog
              title={title}
              isOpen={openField === field}
              onRequestClose={() => setOpenField(null)}
            >
              <Form filters={filters} onApply={applyChanges} />
            </Dialog>
          </View>
        );
      })}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, maxWidth: '100%' },
  compactButton: { paddingHorizontal: 4 },
});
