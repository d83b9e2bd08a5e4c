import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../../../theme/ThemeProvider';

/** The side of KanjiVG's coordinate space. */
export const BOX_SIZE = 109;
export const VIEW_BOX = `0 0 ${BOX_SIZE} ${BOX_SIZE}`;
export const STROKE_STYLE = {
  fill: 'none',
  strokeWidth: 4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function StrokePaths({ strokes, color }: { strokes: string[]; color: string }) {
  return (
    <G {...STROKE_STYLE} stroke={color}>
      {strokes.map((path) => (
        <Path key={path} d={path} />
      ))}
    </G>
  );
}

interface StrokeDiagramProps {
  strokes: string[];
  size: number;
  highlightsLastStroke?: boolean;
}

export function StrokeDiagram({ strokes, size, highlightsLastStroke }: StrokeDiagramProps) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <StrokePaths strokes={strokes.slice(0, -1)} color={colors.primary} />
      <StrokePaths
        strokes={strokes.slice(-1)}
        color={highlightsLastStroke ? colors.brand : colors.primary}
      />
    </Svg>
  );
}
