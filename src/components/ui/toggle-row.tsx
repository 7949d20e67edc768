import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { CORNER_RADIUS, TRANSITION_MS } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';

import { ListRow, type ListRowProps } from './list-row';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type Props = Pick<ListRowProps, 'label' | 'description' | 'labelVariant'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the switch, which gives it a full-size touch target. */
export function ToggleRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <ListRow {...rowProps} role="switch" isChecked={isOn} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.fieldBorder }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: colors.page,
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : TRANSITION_MS.out,
            },
          ]}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: CORNER_RADIUS.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: CORNER_RADIUS.full },
});
