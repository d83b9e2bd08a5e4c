import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useOpenUrl } from '../../hooks/useOpenUrl';

const SOURCES = [
  {
    id: 'jmdict',
    name: 'JMdict / EDICT',
    credit: '© Electronic Dictionary Research and Development Group · CC BY-SA',
    url: 'https://www.edrdg.org/edrdg/licence.html',
  },
  {
    id: 'kanjidic',
    name: 'KANJIDIC2',
    credit: '© Electronic Dictionary Research and Development Group · CC BY-SA',
    url: 'https://www.edrdg.org/wiki/index.php/KANJIDIC_Project',
  },
  {
    id: 'kanjivg',
    name: 'KanjiVG',
    credit: '© Ulrich Apel · CC BY-SA 3.0',
    url: 'https://kanjivg.tagaini.net',
  },
  {
    id: 'wordfreq',
    name: 'wordfreq',
    credit: '© Robyn Speer · CC BY-SA 4.0',
    url: 'https://github.com/rspeer/wordfreq',
  },
  { id: 'geonames', name: 'GeoNames', credit: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    id: 'naturalEarth',
    name: 'Natural Earth',
    credit: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    id: 'pretendard',
    name: 'Pretendard JP',
    credit: '© Kil Hyung-jin · SIL Open Font License 1.1',
    url: 'https://github.com/orioncactus/pretendard',
  },
  { id: 'lucide', name: 'Lucide', credit: 'ISC License', url: 'https://lucide.dev/license' },
] as const;

export function SourcesScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Screen title={t('sources.title')}>
      <ScrollView contentContainerClassName="pb-6">
        <Notice
          icon={Sparkles}
          title={t('sources.modelLabelledTitle')}
          message={t('sources.modelLabelledMessage')}
          className="mx-4 my-2"
        />
        {SOURCES.map(({ id, name, credit, url }) => (
          <MenuRow
            key={id}
            title={name}
            description={`${t(`sources.uses.${id}`)}\n${credit}`}
            trailingIcon={ExternalLink}
            onPress={() => openUrl(url)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
