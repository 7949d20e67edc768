import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { LabelledSection } from '@/components/ui/labelled-section';
import { SPACING, TARGET_SIZE } from '@/constants/dimensions';
import { MAX_INTENSITY, MIN_INTENSITY } from '@/features/journal/schemas';
import { useColors } from '@/hooks/use-colors';

type Props = { intensity: number; onChange(intensity: number): void };

export function IntensitySection({ intensity, onChange }: Props): ReactNode {
  const colors = useColors();

  function stepIntensity(step: number): void {
    onChange(intensity + step);
    AccessibilityInfo.announceForAccessibility(`Intensity ${intensity + step}`);
  }

  return (
    <LabelledSection label="Intensity" accessory={<AppText variant="figure">{intensity}</AppText>}>
      <View style={styles.row}>
        <IconButton
          variant="recessed"
          icon={Minus}
          label="Decrease intensity"
          isDisabled={intensity === MIN_INTENSITY}
          onPress={() => stepIntensity(-1)}
        />
        <Slider
          aria-label="Intensity"
          aria-valuemin={MIN_INTENSITY}
          aria-valuemax={MAX_INTENSITY}
          aria-valuenow={intensity}
          accessibilityLabel="Intensity"
          minimumValue={MIN_INTENSITY}
          maximumValue={MAX_INTENSITY}
          step={1}
          tapToSeek
          thumbSize={28}
          value={intensity}
          onValueChange={(value) => onChange(Math.round(value))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          variant="recessed"
          icon={Plus}
          label="Increase intensity"
          isDisabled={intensity === MAX_INTENSITY}
          onPress={() => stepIntensity(1)}
        />
      </View>
    </LabelledSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.x2 },
  slider: { flex: 1, height: TARGET_SIZE.minimum },
});
