import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CORNER_RADIUS, PANEL_PADDING, SPACING } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';
import { useContentInsets } from '@/hooks/use-content-insets';

import { ActionButton } from './action-button';
import { AppText } from './app-text';

type Props = {
  title: string;
  isOpen: boolean;
  onRequestClose(): void;
  /** Called once the dialog is gone. Until then iOS cannot present or dismiss another modal. */
  onClosed?(): void;
  closeLabel?: string;
  children: ReactNode;
};

export function Dialog(props: Props): ReactNode {
  const { title, isOpen, onRequestClose, onClosed, closeLabel = 'Cancel', children } = props;
  const colors = useColors();
  const insets = useContentInsets(false);
  const isMotionReduced = useReducedMotion();

  // Android removes a modal at once and never calls `onDismiss`.
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (isOpen && Platform.OS === 'android') return () => notifyClosed();
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <View style={[styles.backdrop, insets, { backgroundColor: colors.backdrop }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onRequestClose}
          style={[styles.dialog, { backgroundColor: colors.panel, borderColor: colors.hairline }]}
        >
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <AppText variant="sectionTitle" role="heading" aria-level={2}>
              {title}
            </AppText>
            {children}
          </ScrollView>
          <ActionButton variant="plain" label={closeLabel} onPress={onRequestClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.x2,
  },
  dialog: {
    width: '100%',
    maxWidth: 358,
    flexShrink: 1,
    paddingBottom: SPACING.x2,
    borderRadius: CORNER_RADIUS.panel,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACING.x4, padding: PANEL_PADDING, paddingBottom: SPACING.x2 },
});
