/** SVG markup, nested freely. Later elements cover earlier ones. */
export type Svg = string | Svg[];

export interface Transform {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise, in degrees. */
  angle?: number;
}

export function serializeSvg(svg: Svg): string {
  return typeof svg === 'string' ? svg : svg.map(serializeSvg).join('');
}

export function drawCircle(x: number, y: number, radius: number, color: string): Svg {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): Svg {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawRect(x: number, y: number, width: number, height: number, color: string): Svg {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

export function fillPath(pathData: string, color: string): Svg {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function strokePath(pathData: string, color: string, width: number): Svg {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Fills the path with `colors` from top to bottom. */
export function fillGradient(pathData: string, colors: string[]): Svg {
  const id = `linear${colors.join('').replaceAll('#', '-')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">`,
    stops,
    '</linearGradient>',
    fillPath(pathData, `url(#${id})`),
  ];
}

/** Fills the full width of the scene between `top` and `bottom`. */
export function drawBand(top: number, bottom: number, colors: string[]): Svg {
  return fillGradient(`M-800 ${top}H800V${bottom}H-800Z`, colors);
}

export function drawGlow(x: number, y: number, radius: number, color: string): Svg {
  const id = `glow-${color.slice(1)}`;
  const stops = [0.75, 0.34, 0.13, 0.04, 0].map(
    (opacity, index) =>
      `<stop offset="${index / 4}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return [
    `<radialGradient id="${id}">`,
    stops,
    '</radialGradient>',
    drawCircle(x, y, radius, `url(#${id})`),
  ];
}

export function applyTransform({ x, y, scale = 1, angle = 0 }: Transform, svg: Svg): Svg {
  return [`<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">`, svg, '</g>'];
}

export function repeatShape(count: number, drawShape: (index: number) => Svg): Svg {
  return Array.from({ length: count }, (_, index) => drawShape(index));
}

/** Interpolates two `#rrggbb` colours. A `ratio` of 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromValue = parseInt(from.slice(offset, offset + 2), 16);
    const toValue = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(fromValue + (toValue - fromValue) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}
