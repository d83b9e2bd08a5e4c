import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from '../../../api/dictionary';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { HanVietText } from '../HanVietText';
import { SpeakButton } from '../SpeakButton';
import { getHeadwordStyle } from './getHeadwordStyle';
import { listPartsOfSpeech } from './listPartsOfSpeech';

/** Wider furigana would spread the characters of the largest headword apart. */
const MAX_FURIGANA_SCALE = 1.1;

function Furigana({ entry: { word, reading, furigana } }: { entry: Entry }) {
  const textProps = getHeadwordStyle(word);
  return (
    <View
      accessible
      role="heading"
      aria-label={reading === word ? word : `${word}, ${reading}`}
      className="flex-row flex-wrap items-end"
    >
      {furigana.map((part, index) => (
        <View key={index} className="max-w-full items-center">
          {part.reading !== null && (
            <Text
              variant={textProps.variant === 'headword' ? 'label' : 'tab'}
              weight="regular"
              color="secondary"
              maxFontSizeMultiplier={
                textProps.variant === 'headword' ? MAX_FURIGANA_SCALE : undefined
              }
              className="-mb-1.5"
            >
              {part.reading}
            </Text>
          )}
          <Text {...textProps}>{part.text}</Text>
        </View>
      ))}
    </View>
  );
}

export function Headword({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  return (
    <View className="mx-4 gap-2 border-b border-border pb-3 pt-1">
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          <Furigana entry={entry} />
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            <HanVietText
              text={entry.hanViet}
              variant="label"
              color="secondary"
              className="shrink"
            />
            <Text variant="label" weight="regular" color="tertiary" className="shrink">
              {entry.romaji}
            </Text>
          </View>
        </View>
        <SpeakButton text={entry.reading} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {entry.jlpt !== null && <Tag tone="brand" label={entry.jlpt} />}
        {entry.untranslated && <Tag tone="warning" label={t('dictionary.untranslated')} />}
        {entry.isCommon && <Tag label={t('dictionary.common')} />}
        {listPartsOfSpeech(entry.senses[0]).map((name) => (
          <Tag key={name} label={t(`grammar.partsOfSpeech.${name}`)} />
        ))}
        {entry.topics.map((topic) => (
          <Tag key={topic} tone="info" label={t(`words.topics.${topic}`)} />
        ))}
      </View>
    </View>
  );
}
