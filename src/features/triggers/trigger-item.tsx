import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { ListRow } from '@/components/ui/list-row';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { SPACING } from '@/constants/dimensions';
import { useJournal } from '@/features/journal/journal-hooks';
import type { TriggerUsage } from '@/features/journal/trigger-usage';
import { useWriteErrorHandler } from '@/features/journal/use-write-error-handler';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/numbers';

import { TriggerNameForm } from './trigger-name-form';

type Props = TriggerUsage & { onDelete(): void };

export function TriggerItem({ trigger, episodeCount, onDelete }: Props): ReactNode {
  const colors = useColors();
  const journal = useJournal();
  const handleWriteError = useWriteErrorHandler();
  const [isExpanded, setIsExpanded] = useState(false);
  const usageText = formatCount(episodeCount, 'episode');
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  async function renameTrigger(name: string): Promise<void> {
    await journal.renameTrigger(trigger.id, name);
    setIsExpanded(false);
  }

  function toggleArchived(): void {
    journal.setTriggerArchived(trigger.id, !trigger.archived).catch(handleWriteError);
  }

  return (
    <View style={styles.item}>
      <ListRow
        label={trigger.name}
        description={usageText}
        accessibleName={`${trigger.name}, ${usageText}`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Chevron size={20} color={colors.secondaryText} />
      </ListRow>
      {isExpanded && (
        <>
          <TriggerNameForm
            label="Trigger name"
            submitLabel="Rename"
            trigger={trigger}
            onSubmit={renameTrigger}
          />
          <WrappingRow isJustified>
            <ActionButton
              variant="plain"
              label={trigger.archived ? 'Unarchive' : 'Archive'}
              onPress={toggleArchived}
            />
            <ActionButton variant="plainDestructive" label="Delete" onPress={onDelete} />
          </WrappingRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.x2 },
});
