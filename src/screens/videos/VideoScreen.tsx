import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDeleteVideoMutation, useGetVideoQuery } from '../../api/videos';
import { EditorialMenuButton } from '../../components/content/EditorialMenuButton';
import { SaveButton } from '../../components/content/SaveButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { QueryView } from '../../components/states/QueryView';
import { PageSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildWatchUrl } from '../../lib/videoLinks';
import { LookupText } from '../dictionary/LookupText';
import { VideoCaption } from './VideoCaption';
import { VideoPlayer } from './VideoPlayer';

function VideoActions({ video }: { video: Schemas['Video'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const [deleteVideo] = useDeleteVideoMutation();
  return (
    <>
      {/* YouTube shows some refusals inside the player, where the app cannot detect them. */}
      <IconButton
        icon={ExternalLink}
        label={t('videos.openOutside')}
        onPress={() => openUrl(buildWatchUrl(video.videoId))}
      />
      <SaveButton targetType="video" targetId={video.id} isSaved={video.isSaved} />
      <EditorialMenuButton
        onEdit={() => navigation.navigate('VideoForm', { video })}
        onDelete={() => deleteVideo(video.id).unwrap().then(navigation.goBack)}
      />
    </>
  );
}

function VideoSkeleton() {
  return (
    <>
      <View className="aspect-video bg-muted" />
      <PageSkeleton />
    </>
  );
}

export function VideoScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useCachedQuery(['video', id], useGetVideoQuery(id));
  return (
    <Screen actions={query.data && <VideoActions video={query.data} />}>
      <QueryView query={query} skeleton={<VideoSkeleton />}>
        {(video) => (
          <>
            <VideoPlayer key={video.videoId} videoId={video.videoId} />
            <ScrollView contentContainerClassName="gap-2 p-4">
              <Text role="heading" variant="sectionTitle">
                {video.title}
              </Text>
              <VideoCaption video={video} />
              <LookupText variant="prose" className="pt-2">
                {video.description}
              </LookupText>
            </ScrollView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
