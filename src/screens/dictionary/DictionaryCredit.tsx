import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** The attribution that the data's licences require on each screen that shows it. */
export function DictionaryCredit({ source = 'words' }: { source?: 'words' | 'kanji' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Sources')}
      className="min-h-12 justify-center px-4 py-2"
    >
      <Text variant="tag" weight="regular" color="tertiary" className="text-center">
        {t(`dictionary.credit.${source}`)}
      </Text>
    </Touchable>
  );
}
