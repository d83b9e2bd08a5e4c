import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/ThemeProvider';

export function Logo({ size = 30 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Path d="M16 4c6.2 6 6.2 14 0 20-6.2-6-6.2-14 0-20Z" fill={colors.petal} />
      <Path d="M1.5 14.5c7.5.5 12 5 13.2 12C7 26.5 2.5 22 1.5 14.5Z" fill={colors.brand} />
      <Path d="M30.5 14.5c-7.5.5-12 5-13.2 12 7.7 0 12.2-4.5 13.2-12Z" fill={colors.brand} />
    </Svg>
  );
}
