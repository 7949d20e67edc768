import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'detail', 'footnote'];

export function AppText({ variant = 'prose', color, style, ...textProps }: Props): ReactNode {
  const colors = useColors();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'primaryText';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color ?? defaultColor] }, style]}
    />
  );
}
