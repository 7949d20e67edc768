import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CORNER_RADIUS, SPACING, TARGET_SIZE } from '@/constants/dimensions';
import { TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { InlineError } from './inline-error';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  error: string | null;
  suffix?: ReactNode;
};

export function TextEntry({ label, error, suffix, ...inputProps }: Props): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.fieldBorder;
  const borderColor = error ? colors.destructive : validBorderColor;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.box,
          { borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          aria-label={label}
          autoComplete="off"
          importantForAutofill="no"
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.primaryText },
          ]}
        />
        {suffix !== undefined && <View style={styles.suffix}>{suffix}</View>}
      </View>
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.x1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.field - 2,
    paddingHorizontal: SPACING.x4,
    paddingVertical: SPACING.x3,
    fontSize: TEXT_STYLES.prose.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    lineHeight: TEXT_STYLES.prose.lineHeight,
    textAlignVertical: 'top',
  },
  suffix: { paddingEnd: SPACING.x4 },
});
