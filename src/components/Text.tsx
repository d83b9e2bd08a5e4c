import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '../theme/ThemeProvider';
import {
  fontFamilies,
  typeScale,
  type ColorRole,
  type FontWeight,
  type TextVariant,
} from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'primary',
  weight,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const { fontSize, lineHeight, weight: defaultWeight } = typeScale[variant];
  const fontFamily = fontFamilies[weight ?? defaultWeight];
  return (
    <NativeText
      style={[{ fontSize, lineHeight, fontFamily, color: colors[color] }, style]}
      {...props}
    />
  );
});
