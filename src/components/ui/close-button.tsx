import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './icon-button';

/** A screen that was opened by a link can have no stack to return to. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function CloseButton(): ReactNode {
  return <IconButton variant="elevated" icon={X} label="Close" onPress={closeScreen} />;
}
