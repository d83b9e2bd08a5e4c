import { View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';

export function ArticleRowsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="mx-4 flex-row items-center gap-4 border-b border-border py-3">
          <View className="flex-1 gap-2">
            <SkeletonBlock width="100%" height={16} />
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width="40%" height={12} />
          </View>
          <SkeletonBlock width={92} height={68} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
