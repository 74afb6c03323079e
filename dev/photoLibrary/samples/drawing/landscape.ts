import type { SceneContext } from './sceneContext';
import {
  applyTransform,
  drawBand,
  drawCircle,
  drawGlow,
  fillGradient,
  fillPath,
  mixColors,
  repeatShape,
  strokePath,
  type Svg,
  type Transform,
} from './svg';

const CLOUD_PATH =
  'M-130 0a28 28 0 0 1 40-26a46 46 0 0 1 82-26a38 38 0 0 1 66 18a34 34 0 0 1 52 34Z';
const BIRD_PATH = 'M-14-4Q-6-9 0 0Q6-9 14-4';
const PINE_PATH =
  'M0-100L11-74H6L18-50H10L25-26H14L30-6H3V6H-3V-6H-30L-14-26H-25L-10-50H-18L-6-74H-11Z';
const WILDFLOWER_COLORS = ['#fff6e5', '#ffd166', '#ff9f9a', '#f7c6e0'];

export function drawSky({ random, palette }: SceneContext, horizonY: number): Svg {
  const { getNumber } = random;
  const isNight = palette.starCount > 0;
  const sunX = getNumber(170, 330) * random.pickItem([-1, 1]);
  const sunY = horizonY * getNumber(0.26, 0.42);
  const getSkyPosition = (): Transform => ({
    x: getNumber(-750, 750),
    y: getNumber(70, horizonY * 0.55),
    scale: getNumber(0.6, 1.4),
  });
  return [
    drawBand(-20, horizonY + 2, [palette.zenith, palette.sky, palette.horizon]),
    repeatShape(palette.starCount, () =>
      drawCircle(getNumber(-750, 750), getNumber(0, horizonY), getNumber(0.5, 2), '#ffffffcc'),
    ),
    drawGlow(sunX, sunY, isNight ? 150 : 460, palette.sun),
    drawCircle(sunX, sunY, isNight ? 30 : 58, palette.sun),
    repeatShape(isNight ? 0 : 6, () => [
      applyTransform(
        getSkyPosition(),
        fillGradient(CLOUD_PATH, [`${palette.sun}cc`, `${palette.sun}22`]),
      ),
      applyTransform(getSkyPosition(), strokePath(BIRD_PATH, `${palette.shadow}99`, 2)),
    ]),
  ];
}

function drawPeak({ palette }: SceneContext, hazeRatio: number): Svg {
  const rock = mixColors(palette.mountain, palette.horizon, hazeRatio);
  return [
    fillGradient(
      'M-380 0L-230-120L-190-130L-80-250L-50-256L0-320L70-240L105-228L220-110L260-96L390 0Z',
      [rock, mixColors(rock, palette.horizon, 0.5)],
    ),
    fillPath(
      'M-124-202L-80-250L-50-256L0-320L70-240L105-228L142-190L84-204L66-168L24-206L-14-166L-42-210L-88-184L-84-212Z',
      mixColors(palette.sun, rock, 0.2),
    ),
    fillGradient('M0-320L70-240L105-228L220-110L260-96L390 0H30L70-70L6-140L30-200L-8-256Z', [
      `${palette.shadow}44`,
      `${palette.shadow}08`,
    ]),
  ];
}

export function drawMountains(context: SceneContext, baseY: number): Svg {
  const { getNumber } = context.random;
  return [0.45, 0].map((hazeRatio) =>
    repeatShape(4, (index) => {
      const x = -660 + index * 440 + getNumber(-150, 150);
      const scale = getNumber(0.7, 1.1) + hazeRatio * 0.5;
      return applyTransform({ x, y: baseY, scale }, drawPeak(context, hazeRatio));
    }),
  );
}

function drawPine(transform: Transform, color: string): Svg {
  return applyTransform(transform, fillPath(PINE_PATH, color));
}

/** Two rows of pines that grow taller toward the edges of the scene. */
export function drawForest({ random, palette }: SceneContext, baseY: number): Svg {
  const farColor = mixColors(palette.land, palette.mountain, 0.55);
  const nearColor = mixColors(palette.land, palette.shadow, 0.6);
  return [farColor, nearColor].map((color, rowIndex) =>
    repeatShape(130, () => {
      const x = random.getNumber(rowIndex * 170, 780) * random.pickItem([-1, 1]);
      const scale = random.getNumber(0.5, 1) * (0.4 + Math.abs(x) / (620 + rowIndex * 300));
      return drawPine({ x, y: baseY, scale }, color);
    }),
  );
}

export function drawWater({ random, palette }: SceneContext, topY: number, reflected: Svg): Svg {
  return [
    drawBand(topY, 1020, [mixColors(palette.horizon, palette.water, 0.3), palette.water]),
    `<clipPath id="water"><path d="M-800 ${topY}H800V1020H-800Z"/></clipPath>`,
    `<g clip-path="url(#water)" opacity="0.32"><g transform="matrix(1 0 0 -0.8 0 ${topY * 1.8})">`,
    reflected,
    '</g></g>',
    repeatShape(170, () => {
      const depth = random.getNumber(0.05, 1) ** 1.6;
      const start = `M${random.getNumber(-780, 750)} ${topY + depth * (1000 - topY)}`;
      const length = random.getNumber(10, 30 + depth * 90);
      return strokePath(`${start}h${length}`, `${palette.sun}55`, 1 + depth * 2);
    }),
  ];
}

export function drawLake(context: SceneContext, horizonY: number, skyObjects: Svg = []): Svg {
  const shore = [skyObjects, drawMountains(context, horizonY), drawForest(context, horizonY)];
  return [drawSky(context, horizonY), shore, drawWater(context, horizonY, shore)];
}

export function drawMeadow({ random, palette }: SceneContext, topY: number): Svg {
  const { getNumber } = random;
  const { land, shadow, horizon } = palette;
  return [
    fillGradient(`M-800 ${topY + 30}Q0 ${topY - 40} 800 ${topY + 30}V1020H-800Z`, [
      mixColors(land, horizon, 0.2),
      mixColors(land, shadow, 0.6),
    ]),
    repeatShape(420, (index) => {
      const depth = index / 420;
      const y = topY + 34 + depth * (990 - topY);
      const grassColor = mixColors(land, shadow, getNumber(0.1, 0.75));
      return applyTransform(
        { x: getNumber(-760, 760), y, scale: 0.5 + depth, angle: getNumber(-14, 14) },
        [
          strokePath('M0 0Q-2-10-8-16M0 0V-24M0 0Q3-10 9-14', grassColor, 1.6),
          index % 2 === 0 ? drawCircle(0, -25, 3.6, random.pickItem(WILDFLOWER_COLORS)) : [],
        ],
      );
    }),
  ];
}

/** Tall foreground pines at both edges of a landscape crop. */
export function drawFramingPines({ random, palette }: SceneContext): Svg {
  return [-520, 560, -610, 640, -710, 730].map((x) =>
    drawPine(
      { x, y: 1010, scale: (Math.abs(x) - 330) / random.getNumber(60, 80) },
      mixColors(palette.land, palette.shadow, Math.abs(x) / 740),
    ),
  );
}
