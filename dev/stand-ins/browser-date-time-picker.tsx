import dayjs from 'dayjs';
import { use, useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { TEXT_STYLES } from '@/constants/typography';
import { ColorSchemeContext, useColors } from '@/hooks/use-colors';
import type { DateTimePickerProps } from '@/services/service-types';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A browser input that covers the app's field, and is visible only while it has focus. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, label, value, minimumDate, maximumDate, onChange, children } = props;
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  // The input's text while it has focus. It is empty until every segment has a value.
  const [typedText, setTypedText] = useState<string | null>(null);
  const formatInput = (date: Date): string => dayjs(date).format(INPUT_FORMATS[mode]);

  function handleInput(text: string): void {
    setTypedText(text);
    const date = mode === 'date' ? text : dayjs(value).format(INPUT_FORMATS.date);
    const time = mode === 'time' ? text : dayjs(value).format(INPUT_FORMATS.time);
    const picked = new Date(`${date}T${time}`);
    if (!Number.isNaN(picked.getTime())) onChange(picked);
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={typedText ?? formatInput(value)}
        {...(mode === 'date' && { min: formatInput(minimumDate), max: formatInput(maximumDate) })}
        onFocus={() => setTypedText(formatInput(value))}
        onBlur={() => setTypedText(null)}
        onChange={(event) => handleInput(event.target.value)}
        style={{
          ...INPUT_STYLE,
          colorScheme,
          color: colors.primaryText,
          background: colors.page,
          border: `2px solid ${colors.accent}`,
          opacity: typedText === null ? 0 : 1,
        }}
      />
    </View>
  );
}

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: `0 ${SPACING.x3}px`,
  borderRadius: CORNER_RADIUS.control,
  outline: 'none',
  fontFamily: TEXT_STYLES.control.fontFamily,
  fontSize: TEXT_STYLES.control.fontSize,
};
