import { hex as computeContrast } from 'wcag-contrast';

import { COLOR_SCHEMES } from '@/constants/colors';
import { SHADES } from '@/constants/intensity-shades';

const TEXT_COLORS = ['primaryText', 'secondaryText', 'accent', 'destructive'];
const SURFACE_COLORS = ['page', 'panel', 'featuredPanel', 'recessed', 'accentTint'];

const COLOR_PAIRS = [
  ...SHADES,
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onAccent', background: 'destructive' },
  ...TEXT_COLORS.flatMap((foreground) =>
    SURFACE_COLORS.map((background) => ({ foreground, background })),
  ),
];

describe.each(Object.entries(COLOR_SCHEMES))('%s scheme', (_name, colors) => {
  test.each(COLOR_PAIRS)('$foreground on $background is at least 4.5:1', (pair) => {
    expect(
      computeContrast(colors[pair.foreground], colors[pair.background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
