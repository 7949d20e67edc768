import type { ColorName } from './colors';

export type Shade = { label: string; background: ColorName; foreground: ColorName };

export const SHADES: readonly Shade[] = [
  { label: '1–2', background: 'shade1', foreground: 'primaryText' },
  { label: '3–4', background: 'shade2', foreground: 'primaryText' },
  { label: '5–6', background: 'shade3', foreground: 'primaryText' },
  { label: '7–8', background: 'shade4', foreground: 'onAccent' },
  { label: '9–10', background: 'shade5', foreground: 'onAccent' },
];

export function getShadeColors(intensity: number): Shade {
  return SHADES[Math.ceil(intensity / 2) - 1];
}
