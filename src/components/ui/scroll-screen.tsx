import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/dimensions';
import { useContentInsets } from '@/hooks/use-content-insets';

import { COLUMN_STYLE } from './column-style';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

/** Leaves room between the caret and the keyboard for the field's error and the footer. */
const CARET_CLEARANCE = 132;

type Props = ScreenFrameProps & { scrollRef?: Ref<ScrollView> };

export function ScrollScreen(props: Props): ReactNode {
  const { hasTabBar = false, footer, hasTextInput, scrollRef, children } = props;
  const insets = useContentInsets(hasTabBar);
  const scrollProps: ScrollViewProps = {
    children,
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    contentContainerStyle: [COLUMN_STYLE, styles.content, insets, !!footer && styles.aboveFooter],
  };
  return (
    <ScreenFrame hasTabBar={hasTabBar} hasTextInput={hasTextInput} footer={footer}>
      {hasTextInput ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={CARET_CLEARANCE}
          keyboardDismissMode="interactive"
        />
      ) : (
        <ScrollView {...scrollProps} ref={scrollRef} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.x4 },
  aboveFooter: { paddingBottom: SPACING.x4 },
});
