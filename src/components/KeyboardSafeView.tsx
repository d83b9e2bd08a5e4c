import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills a `Screen` that is not a tab, and shrinks to the area above the keyboard: for a list with
 * an input bar below it. KeyboardAvoidingView would measure its position once, possibly before the
 * stack attaches the screen, and then leave the bar under the keyboard.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // Negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const animatedStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardOffset.get() - bottomInset),
  }));
  return <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>;
}
