import { Modal, type ModalProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A native modal, unlike Paper's portal, holds TalkBack's focus and keeps the form's context. */
export function ModalWindow(props: ModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      {...props}
    />
  );
}
