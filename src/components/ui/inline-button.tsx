import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TARGET_SIZE } from '@/constants/dimensions';

import { AppText } from './app-text';
import { PressTarget } from './press-target';

type Props = { label: string; onPress(): void; isDisabled?: boolean };

/** A text-only button that sits in a row with other content. */
export function InlineButton({ label, onPress, isDisabled }: Props): ReactNode {
  return (
    <PressTarget onPress={onPress} disabled={isDisabled} style={styles.button}>
      <AppText variant="controlStrong" color="accent">
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE.minimum,
    minWidth: TARGET_SIZE.minimum,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
