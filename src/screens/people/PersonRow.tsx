import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AuthorAvatar } from '../../components/content/Author';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';

export const PersonRow = memo(function PersonRow({ person }: { person: Schemas['Person'] }) {
  const { id, city, distanceKm } = person;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  return (
    <Touchable
      onPress={() => navigation.navigate('Profile', { id })}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <AuthorAvatar author={person} size={48} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {person.displayName}
        </Text>
        {city && (
          <Text variant="caption" color="tertiary">
            {`${getLocalName(city, language)} · ${t(`common.countries.${city.country}`)}`}
          </Text>
        )}
      </View>
      {distanceKm !== null && (
        <Text variant="caption" weight="semibold" color="secondary">
          {distanceKm === 0
            ? t('people.underOneKm')
            : t('people.distance', { km: formatNumber(distanceKm) })}
        </Text>
      )}
    </Touchable>
  );
});
