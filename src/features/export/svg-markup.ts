import { escape as escapeHtml } from 'html-escaper';

import { PRINT_COLORS } from '@/constants/colors';
import type { Drawing, Shape } from '@/features/patterns/drawing';

const FONT_WEIGHTS = { medium: 400, semibold: 600, bold: 700 };

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function renderShape(shape: Shape): string {
  const fill = `fill="${shape.fill ? PRINT_COLORS[shape.fill] : 'none'}"`;
  if (shape.type === 'text') {
    const position = `x="${roundCoordinate(shape.x)}" y="${roundCoordinate(shape.y)}"`;
    const font = `font-size="${roundCoordinate(shape.fontSize)}" font-weight="${FONT_WEIGHTS[shape.weight]}"`;
    return `<text ${position} ${font} text-anchor="${shape.anchor}" ${fill}>${escapeHtml(shape.text)}</text>`;
  }

  const paint = shape.stroke
    ? `${fill} stroke="${PRINT_COLORS[shape.stroke]}" stroke-width="${shape.strokeWidth}"`
    : fill;
  switch (shape.type) {
    case 'rect': {
      const position = `x="${roundCoordinate(shape.x)}" y="${roundCoordinate(shape.y)}"`;
      const size = `width="${roundCoordinate(shape.width)}" height="${roundCoordinate(shape.height)}"`;
      return `<rect ${position} ${size} rx="${roundCoordinate(shape.rx)}" ${paint}/>`;
    }
    case 'circle':
      return `<circle cx="${shape.cx}" cy="${shape.cy}" r="${shape.r}" ${paint}/>`;
    case 'path':
      return `<path d="${shape.d}" stroke-linecap="round" stroke-linejoin="round" ${paint}/>`;
  }
}

export function renderSvg({ width, height, shapes }: Drawing): string {
  const wholeHeight = Math.ceil(height);
  const size = `width="${width}" height="${wholeHeight}" viewBox="0 0 ${width} ${wholeHeight}"`;
  return `<svg ${size}>${shapes.map(renderShape).join('')}</svg>`;
}
