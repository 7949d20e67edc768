import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';

type Props = {
  /** Completes the buttons' names: "Previous month", "Next month". */
  unit: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  children: ReactNode;
};

export function StepperRow({ unit, hasPrevious, hasNext, onStep, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
