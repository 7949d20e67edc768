import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** Fades scrolling content into the page colour along the bottom edge of its parent. */
export function BottomFade({ height }: { height: number }): ReactNode {
  const { page } = useColors();
  return (
    <LinearGradient
      colors={[`${page}00`, page]}
      locations={[0, 0.75]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
