import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionButton } from '@/components/ui/option-button';
import { SPACING } from '@/constants/dimensions';

import type { ExportFormat } from './export-file';

const FORMAT_OPTIONS = [
  {
    format: 'pdf',
    label: 'PDF',
    icon: FileText,
    description: 'Summary, calendars and every episode',
  },
  {
    format: 'csv',
    label: 'CSV',
    icon: Table,
    description: 'One row per episode, for spreadsheets',
  },
] as const;

type Props = { value: ExportFormat; onChange(format: ExportFormat): void };

export function FormatPicker({ value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Format" style={styles.group}>
      {FORMAT_OPTIONS.map(({ format, ...option }) => (
        <OptionButton
          key={format}
          {...option}
          role="radio"
          textVariant="action"
          isSelected={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.x2 },
});
