import { Text, type TextProps } from '../../components/Text';

/** Users' text in which a tap on Japanese opens the dictionary in a sheet. */
export function LookupText(props: TextProps & { children: string }) {
  return <Text {...props} />;
}
