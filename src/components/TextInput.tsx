import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useActiveColorScheme, useColors } from '../theme/ThemeProvider';
import { fontFamilies, typeScale } from '../theme/tokens';
import { InsideSheetContext } from './sheets/SheetContext';

/** `maxLength` is left out because it breaks Japanese and Telex composition. */
export type TextInputProps = Omit<NativeTextInputProps, 'maxLength'>;

/** A themed input without a frame. Inside a sheet it lifts the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.tertiary}
      cursorColor={colors.brand}
      keyboardAppearance={colorScheme}
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingHorizontal: 0,
          paddingVertical: 12,
          outlineWidth: 0,
          outlineStyle: 'solid',
          color: colors.primary,
          fontFamily: fontFamilies.regular,
          fontSize: typeScale.prose.fontSize,
        },
        style,
      ]}
      {...props}
    />
  );
}
