import type { ColorName } from '@/constants/colors';

type Paint = { fill?: ColorName; stroke?: ColorName; strokeWidth?: number };

export type TextShape = {
  type: 'text';
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  weight: 'medium' | 'semibold' | 'bold';
  anchor: 'start' | 'middle' | 'end';
  fill: ColorName;
};

export type Shape =
  | TextShape
  | (Paint & { type: 'rect'; x: number; y: number; width: number; height: number; rx: number })
  | (Paint & { type: 'circle'; cx: number; cy: number; r: number })
  | (Paint & { type: 'path'; d: string });

/** A chart as plain shapes. The screen draws it with react-native-svg and the report as markup. */
export type Drawing = { width: number; height: number; shapes: Shape[] };

/** An upper estimate of a glyph's advance, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.58;

export function estimateMaxTextWidth(texts: readonly string[], fontSize: number): number {
  const maxLength = texts.reduce((maximum, text) => Math.max(maximum, text.length), 0);
  return maxLength * fontSize * GLYPH_WIDTH_RATIO;
}

/** Creates centred axis text. `overrides` changes its style. */
export function createLabel(
  text: string,
  position: Pick<TextShape, 'x' | 'y' | 'fontSize'>,
  overrides?: Partial<TextShape>,
): TextShape {
  return {
    type: 'text',
    text,
    x: position.x,
    y: position.y,
    fontSize: position.fontSize,
    weight: overrides?.weight ?? 'medium',
    anchor: overrides?.anchor ?? 'middle',
    fill: overrides?.fill ?? 'secondaryText',
  };
}

export const VALUE_LABEL_STYLE: Partial<TextShape> = { weight: 'semibold', fill: 'primaryText' };
