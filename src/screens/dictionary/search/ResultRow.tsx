import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SearchItem } from '../../../api/dictionary';
import { Icon } from '../../../components/Icon';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useFormatInflections } from '../useFormatInflections';
import { WordRow, type WordRowHandlers } from '../WordRow';
import type { Result } from './groupResults';

/** Names the part of the query that the item stands for, and its inflected form. */
function MatchLine({ item: { word, match } }: { item: SearchItem }) {
  const formatInflections = useFormatInflections();
  const { text, inflections = [], dictionaryForm = word } = match;
  const hasOwnText = text !== undefined && text !== word;
  const isInflected = inflections.length > 0;
  if (!hasOwnText && !isInflected) return null;
  return (
    <View className="-mb-1.5 flex-row items-center gap-1.5 px-4 pt-3">
      <Icon source={CornerDownRight} size={15} color="tertiary" />
      <Text variant="caption" color="tertiary" className="flex-1">
        {hasOwnText && (isInflected ? `${text} · ` : text)}
        {isInflected && (
          <Trans
            i18nKey="dictionary.inflectedForm"
            values={{ forms: formatInflections(inflections), word: dictionaryForm }}
            components={{ word: <Text variant="caption" weight="semibold" /> }}
          />
        )}
      </Text>
    </View>
  );
}

export function ResultRow({ item, heading, ...handlers }: Result & WordRowHandlers) {
  const { t } = useTranslation();
  return (
    <View>
      {heading && (
        <View className="-mb-2">
          <SectionTitle isSubtle title={t(`dictionary.sections.${heading}`)} />
        </View>
      )}
      <MatchLine item={item} />
      <WordRow entry={item} {...handlers} />
    </View>
  );
}
