import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import type { Adding } from './useAdding';

/** Ends the list above the keyboard while an item is typed. */
export function KeyboardRoom({ adding }: { adding: Adding }) {
  const isTyping = useStore(adding, (state) => state.isTyping);
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return isTyping ? <View style={{ height }} /> : null;
}
