import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { colorSchemes, type Colors, type ColorScheme } from './tokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** For props that take a colour value. Views use the role's class instead: `bg-muted`. */
export function useColors(): Colors {
  return colorSchemes[useActiveColorScheme()];
}

function createColorVariables(colors: Colors) {
  const entries = Object.entries(colors).map(([role, color]) => [`--color-${role}`, color]);
  return vars(Object.fromEntries(entries) as Record<`--${string}`, string>);
}

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  const variables = useMemo(() => createColorVariables(colorSchemes[colorScheme]), [colorScheme]);
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
