import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const FEEDBACK_CLASSES = {
  dim: 'opacity-100 active:opacity-60',
  shrink: 'scale-100 opacity-100 active:scale-[0.97] active:opacity-80',
};

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Rows dim under the finger; buttons shrink. */
  feedback?: keyof typeof FEEDBACK_CLASSES;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'dim', className = '', ...props }: TouchableProps) {
  return (
    <Pressable role="button" className={`${FEEDBACK_CLASSES[feedback]} ${className}`} {...props} />
  );
}
