import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Like the native modal, it calls `onDismiss` on iOS only. Jest's default mock never calls it. */
export function FakeModal({ visible, onDismiss, children }) {
  const wasVisibleRef = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') notifyDismissed();
    wasVisibleRef.current = visible;
  }, [visible]);

  return visible && <View>{children}</View>;
}
