import MaskedView from '@react-native-masked-view/masked-view';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/dimensions';
import { ColorSchemeContext, useColors } from '@/hooks/use-colors';

/** Fades content out as it scrolls under the status bar. */
export function StatusBarFade(): ReactNode {
  const { page } = useColors();
  const colorScheme = use(ColorSchemeContext);
  const { top } = useSafeAreaInsets();
  const height = top + SPACING.x3;
  const gradient = (
    <LinearGradient
      colors={[page, `${page}e6`, `${page}00`]}
      locations={[0, (top * 0.8) / height, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View style={[styles.fade, { height }]}>
      {/* Only iOS blurs without a separate blur target. */}
      {Platform.OS === 'ios' && (
        <MaskedView maskElement={gradient} style={StyleSheet.absoluteFill}>
          <BlurView tint={colorScheme} intensity={30} style={StyleSheet.absoluteFill} />
        </MaskedView>
      )}
      {gradient}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
