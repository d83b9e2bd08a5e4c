import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { colorSchemes } from '../../src/theme/tokens';

test.each(['light', 'dark'] as const)('classes become native styles in the %s scheme', (scheme) => {
  render(
    <ThemeProvider colorScheme={scheme}>
      <View testID="view" className="bg-background pl-4" />
    </ThemeProvider>,
  );

  expect(screen.getByTestId('view')).toHaveStyle({
    backgroundColor: colorSchemes[scheme].background,
    paddingLeft: 16,
  });
});
