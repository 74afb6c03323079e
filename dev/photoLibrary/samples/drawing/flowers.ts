import type { Random } from './random';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  fillPath,
  mixColors,
  repeatShape,
  strokePath,
  type Svg,
  type Transform,
} from './svg';

const PETAL_COLORS = ['#ff8f7f', '#ffc2b4', '#fff1e2', '#f4a3b5', '#e8657a', '#ffd08a'];
const LEAF_COLORS = ['#3f7460', '#5d9277', '#86b196', '#2f5d50'];

function repeatRadially(count: number, svg: Svg): Svg {
  return repeatShape(count, (index) =>
    applyTransform({ x: 0, y: 0, angle: (index * 360) / count }, svg),
  );
}

function drawPeony(color: string): Svg {
  return [
    [1, 0.76, 0.52, 0.3].map((scale, ringIndex) =>
      applyTransform(
        { x: 0, y: 0, scale, angle: ringIndex * 32 },
        repeatRadially(6, [
          drawCircle(0, -28, 23.5, mixColors(color, '#a3294a', 0.24 + ringIndex * 0.1)),
          drawCircle(0, -27, 23, mixColors(color, '#d6455c', ringIndex * 0.1)),
        ]),
      ),
    ),
    repeatRadially(7, drawCircle(0, -5, 2.2, '#ffe08a')),
  ];
}

function drawDaisy(): Svg {
  return [
    repeatRadially(13, drawEllipse(0, -23, 5.5, 16, '#fffdf7')),
    drawCircle(0, 0, 10, '#f6b73c'),
  ];
}

function drawSprig(color: string): Svg {
  const leaf = fillPath('M0 0Q-13-20 0-42Q13-20 0 0', color);
  return [
    strokePath('M0 0V-104', color, 2),
    applyTransform({ x: 0, y: -98 }, leaf),
    [-36, -62, -88].map((y) => [-50, 50].map((angle) => applyTransform({ x: 0, y, angle }, leaf))),
  ];
}

/** Draws one flower at each position, above a layer of foliage. */
function drawFlowers(random: Random, positions: Transform[]): Svg {
  const rotateRandomly = (position: Transform, svg: Svg): Svg =>
    applyTransform({ ...position, angle: random.getNumber(0, 360) }, svg);
  return [
    positions.map((position) =>
      repeatShape(3, () => rotateRandomly(position, drawSprig(random.pickItem(LEAF_COLORS)))),
    ),
    positions.map((position, index) =>
      rotateRandomly(
        position,
        index % 4 === 1 ? drawDaisy() : drawPeony(random.pickItem(PETAL_COLORS)),
      ),
    ),
  ];
}

/** Arranges the flowers around the origin on a golden-angle spiral, which leaves no gaps. */
export function drawBouquet(random: Random, flowerCount: number): Svg {
  const positions = Array.from({ length: flowerCount }, (_, index) => ({
    x: Math.cos(index * 2.4) * 46 * Math.sqrt(index),
    y: Math.sin(index * 2.4) * 42 * Math.sqrt(index),
    scale: random.getNumber(0.85, 1.15),
  }));
  return drawFlowers(random, positions.toReversed());
}

/** The origin is on the ground, between the posts. */
export function drawFloralArch(random: Random): Svg {
  const positions = Array.from({ length: 34 }, (_, index) => ({
    x: Math.cos(index / 8.4 - 0.4) * 255 + random.getNumber(-16, 16),
    y: -400 - Math.sin(index / 8.4 - 0.4) * 250 + random.getNumber(-16, 16),
    scale: random.getNumber(0.38, 0.62),
  }));
  const drape = [
    fillPath('M-14-400Q-34-300-6-200Q-30-90-36 0H36Q30-90 6-200Q34-300 14-400Z', '#fffaf2e6'),
    strokePath('M0-380V-200L-12-4M2-200L16-4', '#e3d3c3', 2),
  ];
  return [
    strokePath('M-250 0V-400A250 250 0 0 1 250-400V0', '#8a6248', 10),
    [-250, 250].map((x) => applyTransform({ x, y: 6 }, drape)),
    drawFlowers(random, positions),
    [-250, 250].map((x) => applyTransform({ x, y: -10, scale: 0.42 }, drawBouquet(random, 7))),
  ];
}
