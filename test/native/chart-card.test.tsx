import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ChartCard } from '@/components/charts/chart-card';
import { PLOT_INSET } from '@/components/charts/plot-geometry';
import { CachedDataContext } from '@/components/ui/cached-data';
import { COLORS } from '@/constants/theme';

const CHART = {
  title: 'CPU',
  unit: 'percent',
  resolution: 'second',
  lines: [{ label: 'CPU', color: 'info' }],
  points: [
    [0, 20],
    [10, 40],
    [50, null],
    [70, 100],
    [100, 60],
  ].map(([at, value]) => ({ at, values: [value] })),
  figure: '100%',
  caption: 'Peak',
  summary: 'CPU peaked at 100%.',
};

function listXCoordinates(path) {
  return [...path.props.d.matchAll(/[ML] ?([\d.]+)/g)].map(([, x]) => Math.round(x - PLOT_INSET));
}

function listDrawnLines() {
  return screen.UNSAFE_getAllByType(Path).map(listXCoordinates);
}

function renderChart(element) {
  render(element);
  fireEvent(screen.getByLabelText(CHART.summary), 'layout', {
    nativeEvent: { layout: { width: 100 + 2 * PLOT_INSET } },
  });
}

// gifted-charts starts timers that it never clears.
beforeEach(() => jest.useFakeTimers());

it('places points by their time and draws no line across a gap', () => {
  renderChart(<ChartCard chart={CHART} />);

  expect(listDrawnLines()).toEqual([
    [70, 100],
    [0, 10],
  ]);
});

it('redraws the lines when a sample arrives', () => {
  renderChart(<ChartCard chart={CHART} />);

  screen.rerender(
    <ChartCard chart={{ ...CHART, points: [...CHART.points, { at: 200, values: [5] }] }} />,
  );

  expect(listDrawnLines()).toEqual([
    [35, 50, 100],
    [0, 5],
  ]);
});

it.each([
  [false, COLORS.info],
  [true, COLORS.muted],
])('with isCached=%s draws its lines in %s', (isCached, expectedColor) => {
  renderChart(
    <CachedDataContext value={isCached}>
      <ChartCard chart={CHART} />
    </CachedDataContext>,
  );

  const colors = screen.UNSAFE_getAllByType(Path).map((path) => path.props.stroke);

  expect(colors).toEqual([expectedColor, expectedColor]);
});
