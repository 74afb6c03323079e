import type { Random } from './random';
import type { SceneContext } from './sceneContext';
import {
  applyTransform,
  drawBand,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  fillGradient,
  fillPath,
  mixColors,
  repeatShape,
  strokePath,
  type Svg,
} from './svg';

export const PARTY_COLORS = ['#ff6b57', '#ffc145', '#35b6a4', '#5b8def', '#f783ac', '#9775e6'];

export function getPartyColor(index: number): string {
  return PARTY_COLORS[index % PARTY_COLORS.length]!;
}

/** Hangs 21 items on a sagging cord that crosses the scene from `leftY` to `rightY`. */
function drawGarland(leftY: number, rightY: number, drawItem: (index: number) => Svg): Svg {
  const sag = 110;
  return [
    strokePath(`M-780 ${leftY}Q0 ${(leftY + rightY) / 2 + 2 * sag} 780 ${rightY}`, '#fff6e5aa', 2),
    repeatShape(21, (index) => {
      const ratio = index / 20;
      const y = leftY + (rightY - leftY) * ratio + 4 * sag * ratio * (1 - ratio);
      const slope = (rightY - leftY + 4 * sag * (1 - 2 * ratio)) / 1560;
      const angle = (Math.atan(slope) * 180) / Math.PI;
      return applyTransform({ x: -780 + 1560 * ratio, y, angle }, drawItem(index));
    }),
  ];
}

export function drawStringLights(): Svg {
  const bulb = [
    drawGlow(0, 14, 58, '#ffd98a'),
    drawRect(-3, 0, 6, 8, '#6b5444'),
    drawCircle(0, 15, 8.5, '#fff6d8'),
  ];
  return [drawGarland(-50, 110, () => bulb), drawGarland(170, -90, () => bulb)];
}

export function drawBunting(): Svg {
  const drawFlag = (index: number): Svg => [
    fillPath('M-32 0H32L0 72Z', getPartyColor(index)),
    drawCircle(0, 22, 7, '#ffffffaa'),
  ];
  return [drawGarland(-130, -20, drawFlag), drawGarland(110, -40, (index) => drawFlag(index + 3))];
}

export function drawConfetti({ getNumber, pickItem }: Random, colors: string[]): Svg {
  return repeatShape(190, () =>
    applyTransform(
      {
        x: getNumber(-750, 750),
        y: getNumber(0, 1000),
        scale: getNumber(0.5, 1.2),
        angle: getNumber(0, 360),
      },
      drawEllipse(0, 0, 8, 3.6, pickItem(colors)),
    ),
  );
}

export function drawBalloon(color: string): Svg {
  return [
    strokePath('M0 70q-14 60 0 120t0 130', '#ffffffcc', 1.6),
    fillPath('M0 62L-8 78H8Z', color),
    fillGradient('M0 68C-80 30-66-66 0-66S80 30 0 68Z', [mixColors(color, '#ffffff', 0.3), color]),
    strokePath('M-36-20Q-32-42-14-48', '#ffffffaa', 7),
  ];
}

export function drawWall({ random, palette }: SceneContext): Svg {
  const { getNumber } = random;
  return [
    drawBand(-20, 1020, [palette.wall, mixColors(palette.wall, palette.horizon, 0.4)]),
    drawGlow(0, 480, 760, mixColors(palette.wall, '#fff6e5', 0.6)),
    repeatShape(44, () =>
      drawCircle(getNumber(-750, 750), getNumber(0, 900), getNumber(12, 52), '#fff6e51c'),
    ),
  ];
}

/** The table top starts at y = 800. */
export function drawTable({ palette }: SceneContext): Svg {
  const stripeColor = `${palette.wall}33`;
  return [
    drawBand(800, 1020, ['#f3e6da', '#fffaf2']),
    repeatShape(21, (index) =>
      fillPath(`M${(index - 10) * 80} 800h40L${(index - 10) * 120 + 60} 1020h-60Z`, stripeColor),
    ),
    [812, 852, 904, 968].map((y, index) => drawRect(-800, y, 1600, 18 + index * 6, stripeColor)),
  ];
}

/** The origin is the centre of the tier's base. `width` must be a multiple of 40. */
export function drawCakeTier(random: Random, width: number, color: string, icing: string): Svg {
  const left = -width / 2;
  return [
    drawRect(left, -130, width, 130, color),
    strokePath(`M${left + 12}-126H${-left - 12}`, icing, 32),
    repeatShape(width / 20, (index) => [
      strokePath(`M${left + 10 + index * 20}-120v${random.getNumber(8, 54)}`, icing, 21),
      drawCircle(left + 10 + index * 20, -7, 10, icing),
    ]),
    drawRect(-left - 34, -130, 34, 130, '#5a2a3a12'),
  ];
}

/** Stands on the table. Its plate is at y = 780. */
export function drawCakeStand(): Svg {
  return [
    drawEllipse(0, 892, 190, 18, '#00000018'),
    fillGradient('M-30 790Q-16 860-110 886Q0 904 110 886Q16 860 30 790Z', ['#b9853f', '#ecc57c']),
    strokePath('M-250 788H250', '#e6bb6c', 18),
  ];
}
