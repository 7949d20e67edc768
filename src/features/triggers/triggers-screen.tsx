import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Fragment, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { closeScreen } from '@/components/ui/close-button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LabelledSection } from '@/components/ui/labelled-section';
import { RowDivider } from '@/components/ui/list-row';
import { ContentPanel } from '@/components/ui/content-panel';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { TitleBar } from '@/components/ui/title-bar';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useJournal, useJournalState, useTriggers } from '@/features/journal/journal-hooks';
import { countTriggerUsage, type TriggerUsage } from '@/features/journal/trigger-usage';
import { UnreadableNotice } from '@/features/journal/unreadable-notice';
import { useWriteErrorHandler } from '@/features/journal/use-write-error-handler';
import { formatCount } from '@/lib/numbers';

import { TriggerItem } from './trigger-item';
import { TriggerNameForm } from './trigger-name-form';

export function TriggersScreen(): ReactNode {
  const journal = useJournal();
  const timeline = useJournalState((state) => state.timeline);
  const hasUnreadableTriggers = useJournalState((state) => state.hasUnreadableTriggers);
  const triggers = useTriggers();
  const handleWriteError = useWriteErrorHandler();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const usages = countTriggerUsage(timeline, triggers);
  const activeUsages = usages.filter(({ trigger }) => !trigger.archived);
  const archivedUsages = usages.filter(({ trigger }) => trigger.archived);

  async function confirmDeletion({ trigger, episodeCount }: TriggerUsage): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${trigger.name}”?`,
      message: `It will be removed from ${formatCount(episodeCount, 'episode')}. No episode is deleted.`,
      confirmLabel: 'Delete trigger',
      isDestructive: true,
    });
    if (isConfirmed) journal.deleteTrigger(trigger.id).catch(handleWriteError);
  }

  function renderList(listedUsages: TriggerUsage[]): ReactNode {
    return (
      <ContentPanel>
        {listedUsages.map((usage, index) => (
          <Fragment key={usage.trigger.id}>
            {index > 0 && <RowDivider />}
            <TriggerItem {...usage} onDelete={() => confirmDeletion(usage)} />
          </Fragment>
        ))}
      </ContentPanel>
    );
  }

  return (
    <ScrollScreen hasTextInput>
      <TitleBar
        title="Triggers"
        leading={
          <IconButton variant="elevated" icon={ChevronLeft} label="Back" onPress={closeScreen} />
        }
      />
      <UnreadableNotice consequence="This list and its counts leave them out." />
      <TriggerNameForm label="New trigger" submitLabel="Add" onSubmit={journal.createTrigger} />
      {triggers.length === 0 && !hasUnreadableTriggers && (
        <EmptyState message="Add the places, people or things that come with an episode." />
      )}
      {activeUsages.length > 0 && renderList(activeUsages)}
      {archivedUsages.length > 0 && (
        <LabelledSection label="Archived">
          <AppText variant="detail">Kept on past episodes, and not offered for new ones.</AppText>
          {renderList(archivedUsages)}
        </LabelledSection>
      )}
      {confirmationDialog}
    </ScrollScreen>
  );
}
