import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { calculateChartLayout, type ChartPoint, type DailySeries } from '../../lib/chartLayout';
import { useColors } from '../../theme/ThemeProvider';

export const CHART_HEIGHT = 180;
const PADDING = 8;
const ACTIVATION_DISTANCE = 6;
/** A drag that first moves this far vertically scrolls the page and selects no day. */
const SCROLL_DISTANCE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HistoryChartProps {
  series: DailySeries;
  label: string;
  /** What a screen reader says for the selected day. */
  valueText: string;
  /** Days since `series.firstDate`. */
  selectedIndex: number;
  onSelect: (dayIndex: number) => void;
}

function Segment({ points }: { points: ChartPoint[] }) {
  const colors = useColors();
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;
  if (first === last) return <Circle cx={first.x} cy={first.y} r={2.5} fill={colors.brand} />;
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${first.x},${CHART_HEIGHT} ${line} ${last.x},${CHART_HEIGHT}`;
  return (
    <>
      <Polygon points={area} fill={colors['brand-subtle']} />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

/** A line chart with one point a day. A tap or a horizontal drag selects a day. */
export function HistoryChart(props: HistoryChartProps) {
  const { series, label, valueText, selectedIndex, onSelect } = props;
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const layout = calculateChartLayout(series, { width, height: CHART_HEIGHT, padding: PADDING });
  const cursorX = layout.getX(selectedIndex);
  const selectedPoint = layout.segments.flat().find(({ dayIndex }) => dayIndex === selectedIndex);

  const selectTouchedDay = ({ x }: { x: number }) => onSelect(layout.findDayIndex(x));
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onActivate: selectTouchedDay,
    onUpdate: selectTouchedDay,
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: ACTIVATION_DISTANCE,
    onActivate: selectTouchedDay,
  });
  const gesture = useCompetingGestures(pan, tap);

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent) {
    const dayIndex = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (dayIndex >= 0 && dayIndex <= layout.lastDayIndex) onSelect(dayIndex);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentDay}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {[PADDING, CHART_HEIGHT / 2, CHART_HEIGHT - PADDING].map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            {layout.segments.map((points, index) => (
              <Segment key={index} points={points} />
            ))}
            <Line
              x1={cursorX}
              x2={cursorX}
              y1={0}
              y2={CHART_HEIGHT}
              stroke={colors.tertiary}
              strokeDasharray="3 3"
            />
            {selectedPoint && (
              <Circle
                cx={selectedPoint.x}
                cy={selectedPoint.y}
                r={5}
                fill={colors.brand}
                stroke={colors.background}
                strokeWidth={2}
              />
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
