import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

/** Returns a stable `openWord`, which keeps memoised rows from rendering again. */
export function useOpenWord() {
  const navigation = useNavigation();
  return useCallback(
    ({ id }: { id: string }) => {
      Keyboard.dismiss();
      navigation.navigate('Word', { id });
    },
    [navigation],
  );
}
