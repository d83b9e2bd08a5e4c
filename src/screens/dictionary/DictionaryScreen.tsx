import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../components/Screen';

export function DictionaryScreen({ route }: StaticScreenProps<{ query?: string } | undefined>) {
  return <Screen title={route.params?.query}>{null}</Screen>;
}
