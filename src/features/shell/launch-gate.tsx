import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { FONT_FAMILY } from '@/constants/typography';
import { useJournal, useJournalState } from '@/features/journal/journal-hooks';

import { FailureScreen } from './failure-screen';

const FONT_ASSETS = {
  [FONT_FAMILY.serif]: Fraunces_600SemiBold,
  [FONT_FAMILY.medium]: Outfit_500Medium,
  [FONT_FAMILY.semibold]: Outfit_600SemiBold,
  [FONT_FAMILY.bold]: Outfit_800ExtraBold,
};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the journal has migrated and loaded and the fonts have settled. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const journal = useJournal();
  const status = useJournalState((state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLaunching = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLaunching) SplashScreen.hide();
  }, [isLaunching]);

  if (isLaunching) return null;
  if (status !== 'ready') return <FailureScreen failure={status} onRetry={journal.loadData} />;
  return children;
}
