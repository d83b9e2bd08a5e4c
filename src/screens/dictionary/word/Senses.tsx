import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from '../../../api/dictionary';
import type { Schemas } from '../../../api/types';
import { Text } from '../../../components/Text';
import { ExampleSentence } from './ExampleSentence';
import { listPartsOfSpeech } from './listPartsOfSpeech';

type Sense = Schemas['DictionarySense'];

/** A sense names its parts of speech only where they differ from the headword's tags. */
export function Senses({ entry }: { entry: Entry }) {
  const { t } = useTranslation();

  function listNotes(sense: Sense): string[] {
    const parts = listPartsOfSpeech(sense);
    const newParts = parts.join() === listPartsOfSpeech(entry.senses[0]).join() ? [] : parts;
    return [
      ...(sense.untranslated && !entry.untranslated ? [t('dictionary.untranslated')] : []),
      ...newParts.map((name) => t(`grammar.partsOfSpeech.${name}`)),
      ...sense.usageTags.map((name) => t(`grammar.usageTags.${name}`)),
    ];
  }

  return (
    <View className="gap-1 px-4 pt-3">
      {entry.senses.map((sense, index) => {
        const notes = listNotes(sense);
        return (
          <View key={sense.number} className="flex-row">
            <Text
              variant="caption"
              weight="semibold"
              color="tertiary"
              className="min-w-[22px] pt-1"
            >
              {index + 1}
            </Text>
            <View className="flex-1">
              <Text selectable variant="prose" color={sense.untranslated ? 'secondary' : 'primary'}>
                {sense.meanings.join('; ')}
              </Text>
              {notes.length > 0 && (
                <Text variant="caption" color="tertiary">
                  {notes.join(' · ')}
                </Text>
              )}
              {sense.examples.map((example) => (
                <ExampleSentence key={example.vietnamese} example={example} />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
