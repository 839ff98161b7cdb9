/** A nightjar in flight before a crescent moon, as SVG paths in a 100 × 100 view box. */
export const BRAND_MARK_PATHS = {
  moon: 'M55 10A40 40 0 1 0 89 62A33 33 0 1 1 55 10Z',
  bird: 'M47 44L54 42C56 39 60 39 62 41C66 30 75 21 90 16C84 25 80 35 73 46C80 50 87 51 96 50C87 57 76 58 66 55C58 53 54 50 53 47Z',
};
