import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { LabelledSection } from '@/components/ui/labelled-section';
import { ListRow, RowDivider } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ContentPanel } from '@/components/ui/content-panel';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { TitleBar } from '@/components/ui/title-bar';
import { ToggleRow } from '@/components/ui/toggle-row';
import { BackupRows } from '@/features/backup/backup-rows';
import { useJournal, useJournalState } from '@/features/journal/journal-hooks';
import type { Preferences } from '@/features/journal/schemas';
import { useWriteErrorHandler } from '@/features/journal/use-write-error-handler';
import { useServices } from '@/services/services-context';

import { DefaultIntensityRow } from './default-intensity-row';
import { DeleteAllRow } from './delete-all-row';

export function AppSettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  const journal = useJournal();
  const settings = useJournalState((state) => state.settings);
  const hasUnreadableSettings = useJournalState((state) => state.hasUnreadableSettings);
  const handleWriteError = useWriteErrorHandler();

  function updatePreferences(changes: Partial<Preferences>): void {
    journal.updatePreferences(changes).catch(handleWriteError);
  }

  return (
    <ScrollScreen hasTabBar>
      <TitleBar title="Settings" />
      {hasUnreadableSettings && (
        <Notice message="Your settings could not be read, so these are the defaults, with diagnostics off." />
      )}

      <LabelledSection label="Logging">
        <ContentPanel>
          <ListRow
            label="Manage triggers"
            description="Add, rename, archive or delete."
            onPress={() => router.navigate('/triggers')}
          />
          <RowDivider />
          <DefaultIntensityRow
            value={settings.defaultIntensity}
            onChange={(defaultIntensity) => updatePreferences({ defaultIntensity })}
          />
          <RowDivider />
          <ToggleRow
            label="Haptics"
            description="A light tap when an episode is saved."
            isOn={settings.hapticsEnabled}
            onChange={(hapticsEnabled) => updatePreferences({ hapticsEnabled })}
          />
        </ContentPanel>
      </LabelledSection>

      <LabelledSection label="Your data">
        <ContentPanel>
          <ListRow
            label="Export"
            description="A PDF or CSV to keep or share."
            onPress={() => router.navigate('/export')}
          />
          <RowDivider />
          <BackupRows />
        </ContentPanel>
      </LabelledSection>

      <LabelledSection label="Privacy">
        <ContentPanel>
          <ToggleRow
            label="Anonymous diagnostics"
            description="After an error, sends its name and code, the app version and the platform. Nothing from your log."
            isOn={settings.diagnosticsEnabled}
            onChange={(diagnosticsEnabled) => updatePreferences({ diagnosticsEnabled })}
          />
          <RowDivider />
          <DeleteAllRow />
        </ContentPanel>
      </LabelledSection>

      <LabelledSection label="About">
        <ContentPanel isFeatured>
          <AppText variant="action">Leeward {appVersion}</AppText>
          <AppText variant="detail">
            Leeward is for noticing and reflecting. It is not a medical tool, and it does not
            diagnose or treat anxiety.
          </AppText>
          <AppText variant="detail">
            Your log lives on this phone alone. There is no account and no cloud copy, so back up
            before you change phones.
          </AppText>
        </ContentPanel>
      </LabelledSection>
    </ScrollScreen>
  );
}
