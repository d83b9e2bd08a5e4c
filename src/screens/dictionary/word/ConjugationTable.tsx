import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from '../../../api/dictionary';
import { Text } from '../../../components/Text';
import { SpeakButton } from '../SpeakButton';
import { useFormatInflections } from '../useFormatInflections';

export function ConjugationTable({ conjugations }: Pick<Entry, 'conjugations'>) {
  const { t } = useTranslation();
  const formatInflections = useFormatInflections();
  return conjugations.map(({ inflections, text }) => (
    <View
      key={inflections.join()}
      className="mx-4 flex-row items-center border-b border-border py-2"
    >
      <View className="flex-1">
        <Text variant="caption" color="tertiary">
          {t('dictionary.formName', { forms: formatInflections(inflections) })}
        </Text>
        <Text selectable variant="sectionTitle" weight="regular">
          {text}
        </Text>
      </View>
      <View className="-mr-2.5">
        <SpeakButton isCompact text={text} />
      </View>
    </View>
  ));
}
