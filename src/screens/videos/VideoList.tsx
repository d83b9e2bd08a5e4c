import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useListVideosInfiniteQuery } from '../../api/videos';
import { ChipGroup } from '../../components/ChipGroup';
import { PagedList } from '../../components/PagedList';
import { RemoteImage } from '../../components/RemoteImage';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useLevelOptions } from '../learn/useLevelOptions';
import { VideoCaption } from './VideoCaption';

function VideoRow({ video }: { video: Schemas['Video'] }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Video', { id: video.id })}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <RemoteImage
        url={video.thumbnailUrl}
        placeholderIcon={CirclePlay}
        className="h-[68px] w-[120px] rounded-tag"
      />
      <View className="flex-1 gap-1">
        <Text variant="rowTitle" numberOfLines={3}>
          {video.title}
        </Text>
        <VideoCaption video={video} />
      </View>
    </Touchable>
  );
}

/** The lesson videos with their level filter, below `header`. */
export function VideoList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const levelOptions = useLevelOptions();
  const [level, setLevel] = useState<Schemas['VideoLevel']>();
  const query = usePagedQuery(['videos', level], useListVideosInfiniteQuery({ level }));

  return (
    <PagedList
      query={query}
      getKey={(video) => video.id}
      renderItem={(video) => <VideoRow video={video} />}
      skeleton={<RowsSkeleton rowCount={4} thumbnailSize={68} />}
      header={
        <>
          {header}
          <SectionTitle title={t('videos.title')} />
          <ChipGroup
            options={[{ value: undefined, label: t('common.all') }, ...levelOptions]}
            value={level}
            onChange={setLevel}
          />
        </>
      }
      empty={
        level ? (
          <NoMatchState onClear={() => setLevel(undefined)} />
        ) : (
          <EmptyState icon={CirclePlay} title={t('videos.empty')} message={t('videos.emptyHint')} />
        )
      }
    />
  );
}
