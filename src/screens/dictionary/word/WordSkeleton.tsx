import { View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '../../../components/states/Skeleton';

export function WordSkeleton() {
  return (
    <SkeletonGroup>
      <View className="mx-4 gap-3 border-b border-border pb-3 pt-5">
        <SkeletonBlock width={112} height={52} />
        <SkeletonBlock width="50%" />
        <SkeletonBlock width="70%" height={20} />
      </View>
      <View className="gap-3.5 p-4">
        <SkeletonBlock width="65%" height={18} />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="55%" height={18} />
      </View>
    </SkeletonGroup>
  );
}
