import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { SPACING } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';

/** In a shorter window the illustration would push the message out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

function Illustration(): ReactNode {
  const colors = useColors();
  const lineProps = { fill: 'none', strokeWidth: 3, strokeLinecap: 'round' } as const;
  return (
    <Svg width={168} height={96} viewBox="0 0 168 96" aria-hidden>
      <Circle cx={142} cy={20} r={11} fill={colors.recessed} />
      <Path d="M6 74C22 72 28 28 52 28s28 44 48 46z" fill={colors.shade2} />
      <Path d="M6 74c14-2 20-22 36-22s22 20 40 22z" fill={colors.shade3} />
      <Path d="M6 34c10-4 14-18 34-20M8 48c6-2 9-7 12-12" stroke={colors.shade2} {...lineProps} />
      <Path d="M124 38v24h17c-2-10-8-19-17-24zM120 47l-9 15h9z" fill={colors.shade4} />
      <Path d="M109 66h34l-6 8h-23z" fill={colors.accent} />
      <Path d="M62 83h44m12 0h36M92 92h38" stroke={colors.shade2} {...lineProps} />
    </Svg>
  );
}

type Props = { message: string; children?: ReactNode };

export function EmptyState({ message, children }: Props): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <Illustration />}
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.x4 },
  message: { width: '100%', maxWidth: 280, textAlign: 'center' },
});
