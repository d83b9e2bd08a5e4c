import { Text, type TextProps } from '../../components/Text';

/** A Hán-Việt reading, in capitals as Vietnamese textbooks print it. */
export function HanVietText({ text, ...props }: TextProps & { text: string | null }) {
  if (!text) return null;
  return (
    <Text weight="semibold" style={{ letterSpacing: 0.3 }} {...props}>
      {text.toUpperCase()}
    </Text>
  );
}
