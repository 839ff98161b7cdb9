import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ChartCard } from '@/components/charts/chart-card';
import { PLOT_INSET } from '@/components/charts/plot-geometry';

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

beforeEach(() => {
  // gifted-charts starts timers that it never clears.
  jest.useFakeTimers();
  render(<ChartCard chart={CHART} />);
  fireEvent(screen.getByLabelText(CHART.summary), 'layout', {
    nativeEvent: { layout: { width: 100 + 2 * PLOT_INSET } },
  });
});

it('places points by their time and draws no line across a gap', () => {
  expect(listDrawnLines()).toEqual([
    [70, 100],
    [0, 10],
  ]);
});

it('redraws the lines when a sample arrives', () => {
  screen.rerender(
    <ChartCard chart={{ ...CHART, points: [...CHART.points, { at: 200, values: [5] }] }} />,
  );

  expect(listDrawnLines()).toEqual([
    [35, 50, 100],
    [0, 5],
  ]);
});
