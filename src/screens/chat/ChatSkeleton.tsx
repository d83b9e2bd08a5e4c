import { View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { radii } from '../../theme/tokens';

const BUBBLE_WIDTHS = [210, 150, 120, 230, 180];

export function ChatSkeleton() {
  return (
    <View className="flex-1 justify-end pb-3">
      <SkeletonGroup>
        {BUBBLE_WIDTHS.map((width, index) => (
          <View key={width} className={`px-4 py-1.5 ${index % 2 ? 'items-end' : 'items-start'}`}>
            <SkeletonBlock width={width} height={44} radius={radii.card} />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}
