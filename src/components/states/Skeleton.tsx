import { memo, type ComponentClass, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import type { LinearGradientProps } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useColors } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';

interface SkeletonBlockProps {
  width: DimensionValue;
  height?: number;
  radius?: number;
}

export const SkeletonBlock = memo(function SkeletonBlock({
  width,
  height = 14,
  radius = radii.tag,
}: SkeletonBlockProps) {
  const { LinearGradient } = useDeviceServices().components;
  const colors = useColors();
  return (
    <ShimmerPlaceholder
      // The library's types admit only a class, though it renders any component.
      LinearGradient={LinearGradient as ComponentClass<LinearGradientProps>}
      shimmerColors={[colors.muted, colors.border, colors.muted]}
      isInteraction={false}
      width={360}
      height={height}
      style={{ width, borderRadius: radius }}
    />
  );
});

/** Announces its blocks to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </View>
  );
}

interface RowsSkeletonProps {
  rowCount?: number;
  /** The side of the square at the start of each row; 0 for none. */
  thumbnailSize?: number;
  /** Starts each row with a circle of this diameter instead. */
  avatarSize?: number;
}

export function RowsSkeleton({
  rowCount = 6,
  thumbnailSize = 0,
  avatarSize = 0,
}: RowsSkeletonProps) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="mx-4 flex-row gap-3 border-b border-border py-4">
          {thumbnailSize > 0 && <SkeletonBlock width={thumbnailSize} height={thumbnailSize} />}
          {avatarSize > 0 && (
            <SkeletonBlock width={avatarSize} height={avatarSize} radius={avatarSize / 2} />
          )}
          <View className="flex-1 gap-2.5">
            <SkeletonBlock width="55%" height={18} />
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="35%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function PageSkeleton() {
  return (
    <SkeletonGroup>
      <View className="gap-3 p-4">
        <SkeletonBlock width="75%" height={26} />
        <SkeletonBlock width="40%" />
        <View className="h-3" />
        <SkeletonBlock width="100%" />
        <SkeletonBlock width="100%" />
        <SkeletonBlock width="92%" />
        <SkeletonBlock width="60%" />
      </View>
    </SkeletonGroup>
  );
}
