import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../api/requestError';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../theme/tokens';
import { ConditionIcon } from './ConditionIcon';
import { SummaryRow } from './SummaryRow';
import { TodaySummary } from './TodaySummary';
import { useWeatherCities } from './useWeatherCities';

const CARD_HEIGHT = 76;

/** Today's forecast for the Home city. */
export function WeatherCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, addCityBySearch } = useWeatherCities();
  const homeCity = query.data?.items[0];
  const needsCity = query.data?.items.length === 0;

  if (!query.data && !query.error) {
    return (
      <SkeletonGroup>
        <SkeletonBlock width="100%" height={CARD_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return (
    <Touchable onPress={() => (needsCity ? addCityBySearch() : navigation.navigate('Weather'))}>
      <Card>
        {homeCity && <TodaySummary city={homeCity} />}
        {needsCity && (
          <SummaryRow
            icon={<ConditionIcon condition="partly_cloudy" size={38} />}
            title={t('weather.chooseCity')}
            caption={t('weather.chooseCityHint')}
          >
            <Icon source={Plus} color="brand" />
          </SummaryRow>
        )}
        {!query.data && (
          <SummaryRow
            icon={<Icon source={CloudOff} size={38} color="tertiary" />}
            title={t('weather.title')}
            caption={t(`weather.absence.${isConnectionError(query.error) ? 'offline' : 'failed'}`)}
          />
        )}
      </Card>
    </Touchable>
  );
}
