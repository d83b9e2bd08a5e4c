import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Text } from '../../../components/Text';
import { SpeakButton } from '../SpeakButton';

export function ExampleSentence({ example }: { example: Schemas['DictionaryExample'] }) {
  const { before, word, after, vietnamese } = example;
  return (
    <View className="my-1 flex-row items-center border-l-2 border-border pl-3">
      <View className="flex-1 gap-0.5">
        <Text selectable>
          {before}
          <Text weight="bold">{word}</Text>
          {after}
        </Text>
        <Text selectable variant="label" weight="regular" color="secondary">
          {vietnamese}
        </Text>
      </View>
      <View className="-mr-3">
        <SpeakButton isCompact text={before + word + after} />
      </View>
    </View>
  );
}
