import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLayoutStacked } from '@/hooks/use-is-layout-stacked';

it.each([
  [320, 1, false],
  [320, 1.3, true],
  [390, 1.3, false],
  [390, 2, true],
  [768, 3.5, false],
])('at width=%d and fontScale=%d, isStacked is %s', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  expect(renderHook(useIsLayoutStacked).result.current).toBe(expected);
});
