import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { LabelledSection } from '@/components/ui/labelled-section';
import { useJournal } from '@/features/journal/journal-hooks';
import { getPresetIntensity } from '@/features/journal/journal-state';

import { IntensityPicker } from './intensity-picker';
import { useQuickLog } from './use-quick-log';

export function QuickLogControls(): ReactNode {
  const { store } = useJournal();
  const logEpisode = useQuickLog();
  const [intensity, setIntensity] = useState(() => getPresetIntensity(store.getState()));

  return (
    <>
      <LabelledSection
        label="Intensity"
        accessory={
          <AppText variant="detail" maxFontSizeMultiplier={1.3}>
            1 slight · 10 most intense
          </AppText>
        }
      >
        <IntensityPicker label="Intensity" value={intensity} onChange={setIntensity} />
      </LabelledSection>
      <ActionButton isLarge icon={Plus} label="Log episode" onPress={() => logEpisode(intensity)} />
    </>
  );
}
