import { useEffect, useMemo } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { measureStroke } from '../../../lib/measureStroke';
import { useColors } from '../../../theme/ThemeProvider';
import { BOX_SIZE, STROKE_STYLE, StrokePaths, VIEW_BOX } from './StrokeDiagram';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const STROKE_DURATION_MS = 600;
/** The fraction of a stroke's duration in which it is drawn. The rest is a pause. */
const DRAWING_FRACTION = 0.75;
const GUIDE_PATH = `M${BOX_SIZE / 2},0V${BOX_SIZE}M0,${BOX_SIZE / 2}H${BOX_SIZE}`;

interface AnimatedStrokeProps {
  path: string;
  index: number;
  /** The count of strokes drawn so far, with a fraction for the current one. */
  progress: SharedValue<number>;
}

function AnimatedStroke({ path, index, progress }: AnimatedStrokeProps) {
  const colors = useColors();
  const length = useMemo(() => measureStroke(path), [path]);
  const animatedProps = useAnimatedProps(() => {
    const drawnFraction = Math.min(1, Math.max(0, (progress.get() - index) / DRAWING_FRACTION));
    // The round cap of an undrawn stroke would show as a dot.
    return {
      strokeDashoffset: length * (1 - drawnFraction),
      strokeOpacity: drawnFraction > 0 ? 1 : 0,
    };
  });
  return (
    <AnimatedPath
      {...STROKE_STYLE}
      d={path}
      stroke={colors.primary}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

/** Draws the strokes in order, once. A new `key` replays it. */
export function StrokeAnimation({ strokes, size }: { strokes: string[]; size: number }) {
  const colors = useColors();
  const progress = useSharedValue(0);
  const strokeCount = strokes.length;

  useEffect(() => {
    const duration = strokeCount * STROKE_DURATION_MS;
    progress.set(withTiming(strokeCount, { duration, easing: Easing.linear }));
  }, [progress, strokeCount]);

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <Path d={GUIDE_PATH} stroke={colors.border} strokeWidth={0.6} strokeDasharray={[2, 2]} />
      <StrokePaths strokes={strokes} color={colors.border} />
      {strokes.map((path, index) => (
        <AnimatedStroke key={path} path={path} index={index} progress={progress} />
      ))}
    </Svg>
  );
}
