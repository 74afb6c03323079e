import { getPartyColor } from '../drawing/decorations';
import { drawLake, drawSky, drawWater } from '../drawing/landscape';
import type { SceneContext } from '../drawing/sceneContext';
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
} from '../drawing/svg';

const HOUSE_COLORS = ['#f7c873', '#f29479', '#fff1dc', '#f3b0b4', '#e8705a', '#a9d3cf'];

function drawSailboat(sailColor: string): Svg {
  return [
    drawEllipse(0, 24, 110, 8, '#0a152e33'),
    fillPath('M-4-230Q-30-110-92-24H-4Z', '#fffaf2'),
    fillPath('M6-206Q86-120 84-24H6Z', sailColor),
    strokePath('M0 0V-240', '#54342a', 4),
    fillPath('M-104-10H110Q90 24 60 24H-76Z', '#2b3d63'),
    strokePath('M-102-9H108', '#fffaf2', 5),
  ];
}

export function drawRegatta(context: SceneContext): Svg {
  return [
    drawLake(context, 560),
    [-260, 520, 280, -520, 0].map((x, index) =>
      applyTransform(
        { x, y: 610 + index * 60, scale: 0.4 + index ** 2 * 0.11 },
        drawSailboat(getPartyColor(4 - index)),
      ),
    ),
  ];
}

export function drawLighthouse(context: SceneContext): Svg {
  const { land, mountain, shadow } = context.palette;
  const lighthouse = [
    fillPath('M0-345L-900-470V-270Z', '#fff6d82e'),
    drawGlow(0, -345, 170, '#ffe9a8'),
    drawRect(40, -64, 130, 64, '#fff1dc'),
    fillPath('M30-62L50-104H160L182-62Z', '#c9503f'),
    fillPath('M-54 0L-32-310H32L54 0Z', '#fffaf2'),
    fillPath(
      'M-50-56L-45-120H45L50-56ZM-41-184L-36-248H36L41-184ZM-36-370L0-408L36-370Z',
      '#ee5f4c',
    ),
    fillPath('M22 0L12-310H32L54 0Z', '#251d4422'),
    drawRect(-24, -370, 48, 56, '#ffe9a8'),
    strokePath('M-44-312H44V-334H-44ZM-24-312V-370M0-312V-370M24-312V-370', '#2b3d63', 4),
    strokePath('M0-8V-30M0-146v-12M0-274v-8M90-30v-8M134-30v-8', '#2b3d63', 15),
  ];
  return [
    drawSky(context, 660),
    drawWater(context, 660, []),
    applyTransform({ x: -290, y: 740, scale: 0.5 }, drawSailboat('#ffc145')),
    fillGradient('M-240 1020L-170 880L-130 850L-100 720L-50 650H800V1020Z', [
      mixColors(mountain, shadow, 0.25),
      shadow,
    ]),
    repeatShape(9, (index) =>
      fillPath(
        `M${index * 100 - 50} 660l-34 130l20 40l-46 ${context.random.getNumber(60, 190)}l96-150Z`,
        '#ffffff14',
      ),
    ),
    fillPath('M-78 684Q-60 616 60 612Q400 570 800 620V700Q600 660 420 696Q200 660-78 684Z', land),
    applyTransform({ x: 90, y: 630, scale: 1.2 }, lighthouse),
  ];
}

function drawHouse({ random, palette }: SceneContext): Svg {
  const height = random.getNumber(120, 165);
  const isNight = palette.starCount > 0;
  const wallColor = mixColors(random.pickItem(HOUSE_COLORS), palette.sky, isNight ? 0.55 : 0.08);
  return [
    drawRect(-48, -height, 96, height, wallColor),
    drawRect(30, -height, 18, height, '#251d4426'),
    fillPath(`M-55 ${-height}l20-24h70l20 24Z`, mixColors('#b8503c', palette.shadow, 0.2)),
    repeatShape(6, (index) => {
      const x = -34 + (index % 2) * 34;
      const y = 16 - height + Math.floor(index / 2) * 36;
      return [
        drawRect(x, y, 15, 22, isNight ? '#ffd98a' : '#2f5d5a'),
        drawRect(x - 2, y + 22, 19, 3, '#fffaf2'),
      ];
    }),
  ];
}

export function drawHarborVillage(context: SceneContext): Svg {
  const { random, palette } = context;
  const village = [
    fillGradient('M-800 730Q-500 660-300 440Q0 200 300 420Q520 640 800 700V730Z', [
      palette.land,
      palette.shadow,
    ]),
    [3, 6, 8, 11].map((houseCount, rowIndex) =>
      repeatShape(houseCount, (index) => {
        const x = (index - (houseCount - 1) / 2) * 102 + random.getNumber(-8, 8);
        return applyTransform({ x, y: 380 + rowIndex * 108 }, drawHouse(context));
      }),
    ),
    drawRect(-800, 702, 1600, 30, mixColors('#d9bfa0', palette.mountain, 0.45)),
  ];
  return [
    drawSky(context, 730),
    village,
    drawWater(context, 730, village),
    [-520, 230, -170, 560].map((x, index) =>
      applyTransform({ x, y: 830 + index * 34, scale: 0.6 }, drawSailboat(getPartyColor(index))),
    ),
  ];
}

function drawParasol(color: string): Svg {
  return [
    drawRect(50, -20, 54, 120, color),
    strokePath('M54 0h46M54 70h46M54 82h46', '#fffaf2', 5),
    drawCircle(-14, 18, 70, '#7a4a2a30'),
    repeatShape(10, (index) =>
      applyTransform(
        { x: 0, y: 0, angle: index * 36 },
        fillPath('M0 0L-23-70H23Z', index % 2 === 0 ? color : '#fffaf2'),
      ),
    ),
    drawCircle(0, 0, 5, '#fffaf2'),
  ];
}

export function drawBeachFromAbove({ random, palette }: SceneContext): Svg {
  const { getNumber } = random;
  return [
    drawBand(-20, 1020, ['#e5bf8f', '#fbe7c4']),
    repeatShape(900, () =>
      drawCircle(getNumber(-750, 750), getNumber(400, 1000), 1.3, '#b98a5a77'),
    ),
    repeatShape(5, (index) => {
      const wavePath = `M-900-60V${540 - index * 95}q150 ${getNumber(30, 80)} 300-10t300-20t300-10t300-30t300-10t300-20V-60Z`;
      return [
        fillPath(wavePath, mixColors('#9fe6d8', palette.water, index / 4)),
        strokePath(wavePath, '#ffffffcc', 18 / (index * 2 + 1)),
      ];
    }),
    repeatShape(5, (index) =>
      applyTransform({ x: index * 290 - 600, y: getNumber(110, 340), angle: getNumber(-50, 50) }, [
        drawEllipse(0, 0, 17, 62, getPartyColor(index)),
        strokePath('M0-58V58', '#fffaf2', 4),
      ]),
    ),
    repeatShape(11, (index) =>
      applyTransform(
        {
          x: index * 135 - 680,
          y: 660 + (index % 2) * 200 + getNumber(-30, 30),
          angle: getNumber(-25, 25),
        },
        drawParasol(getPartyColor(index)),
      ),
    ),
  ];
}
