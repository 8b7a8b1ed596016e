import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const EVENTS = ['keyboardDidShow', 'keyboardDidHide'] as const;

function watchKeyboard(onChange: () => void) {
  const listeners = EVENTS.map((event) => Keyboard.addListener(event, onChange));
  return () => listeners.forEach((listener) => listener.remove());
}

export const useKeyboardShown = () =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
