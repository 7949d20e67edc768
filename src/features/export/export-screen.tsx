import { useLocalSearchParams, useNavigation } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { CloseButton } from '@/components/ui/close-button';
import { LabelledSection } from '@/components/ui/labelled-section';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { TitleBar } from '@/components/ui/title-bar';
import { useToast } from '@/components/ui/toast-provider';
import { ToggleRow } from '@/components/ui/toggle-row';
import { DEFAULT_RANGE_PRESET, RANGE_PRESETS } from '@/features/journal/day-ranges';
import { useJournal, useJournalState } from '@/features/journal/journal-hooks';
import { RangePicker } from '@/features/journal/range-controls';
import { selectRange } from '@/features/journal/timeline';
import { UnreadableNotice } from '@/features/journal/unreadable-notice';
import { useRangeSelection } from '@/features/journal/use-range-selection';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { formatCount } from '@/lib/numbers';
import { waitForPaint } from '@/lib/wait-for-paint';
import { useServices } from '@/services/services-context';

import { createExportFile, findExportError, type ExportFormat } from './export-file';
import { FormatPicker } from './format-picker';

export function ExportScreen(): ReactNode {
  const params = useLocalSearchParams<{ range?: string }>();
  const navigation = useNavigation();
  const { printer, files } = useServices();
  const journal = useJournal();
  const timeline = useJournalState((state) => state.timeline);
  const { showToast, dismissToast } = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const dates = useRangeSelection(
    RANGE_PRESETS.find((preset) => preset === params.range) ?? DEFAULT_RANGE_PRESET,
  );
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [includeNotes, setIncludeNotes] = useState(false);

  const { range } = dates;
  const isRangeValid = dates.error === null;
  const episodeCount = selectRange(timeline, range).length;
  const request = { ...range, format, includeNotes };
  const exportError = findExportError(request, episodeCount);

  async function exportFile(): Promise<void> {
    dismissToast();
    await waitForPaint();
    const file = await createExportFile(request, journal.store.getState(), printer);
    // Closing the screen cancels the export.
    if (navigation.isFocused()) await files.shareFile(file);
  }

  function handleExportError(): void {
    journal.diagnostics.report('export_error', `${format}_failed`);
    showToast({ message: 'Export failed.' });
  }

  const footer = (
    <>
      {isRangeValid && (
        <AppText variant="detail" aria-live="polite" style={styles.status}>
          {exportError ??
            `${formatCount(episodeCount, 'episode')}. The file is made on this phone.`}
        </AppText>
      )}
      <ActionButton
        icon={Share}
        label={isRunning ? 'Exporting…' : 'Export'}
        isBusy={isRunning}
        isDisabled={!isRangeValid || exportError !== null}
        onPress={() => runTask(exportFile, handleExportError)}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <TitleBar title="Export" trailing={<CloseButton />} />
      <UnreadableNotice consequence="They won't be in the file." />
      <LabelledSection label="Range">
        <RangePicker {...dates} />
      </LabelledSection>
      <LabelledSection label="Format">
        <FormatPicker value={format} onChange={setFormat} />
      </LabelledSection>
      <ToggleRow
        label="Include notes"
        description={
          includeNotes ? 'Your notes will be in this file.' : 'Your notes stay out of this file.'
        }
        isOn={includeNotes}
        onChange={setIncludeNotes}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  status: { textAlign: 'center' },
});
