import { calculateChartLayout } from './chartLayout';

function calculateLayout(valuesByDay: Record<number, number>) {
  const items = Object.entries(valuesByDay).map(([day, value]) => ({
    date: `2027-01-0${day}`,
    value,
  }));
  const series = { firstDate: '2027-01-01', lastDate: '2027-01-09', items };
  return calculateChartLayout(series, { width: 100, height: 60, padding: 10 });
}

it('breaks the line at days without a value', () => {
  const { segments } = calculateLayout({ 1: 5, 2: 6, 5: 7, 8: 6, 9: 5 });
  expect(segments.map((points) => points.map(({ x }) => x))).toEqual([[10, 20], [50], [80, 90]]);
});

it('centres a series that never changes', () => {
  expect(calculateLayout({ 3: 5 }).segments).toEqual([[{ dayIndex: 2, x: 30, y: 30 }]]);
});

it('maps a touch outside the box to the first or last day', () => {
  expect([-40, 52, 400].map(calculateLayout({ 3: 5 }).findDayIndex)).toEqual([0, 4, 8]);
});
