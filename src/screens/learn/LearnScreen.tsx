import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchField';
import { VideoList } from '../videos/VideoList';
import { StudyEntries } from '../words/StudyEntries';

export function LearnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen isTab title={t('common.tabs.Learn')}>
      <View className="px-4 pb-2">
        <SearchButton label={t('home.search')} onPress={() => navigation.navigate('Dictionary')} />
      </View>
      <VideoList header={<StudyEntries />} />
    </Screen>
  );
}
