import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FullSizeImage } from './FullSizeImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  url: string;
  width: number;
  height: number;
  /** While zoomed, a drag moves the image instead of the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableImage({ url, width, height, isZoomed, onZoomChange }: ZoomableImageProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function limitOffset(offset: number, length: number) {
    'worklet';
    const overflow = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -overflow, overflow);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => scheduleOnRN(onZoomChange, scale.get() > 1),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, width));
      offsetY.set(limitOffset(offsetY.get() + changeY, height));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width) },
      { translateY: limitOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ width, height }, animatedStyle]}>
        <FullSizeImage url={url} />
      </Animated.View>
    </GestureDetector>
  );
}
