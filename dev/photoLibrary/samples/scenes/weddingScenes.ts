import {
  drawCakeStand,
  drawCakeTier,
  drawConfetti,
  drawStringLights,
  drawTable,
  drawWall,
} from '../drawing/decorations';
import { drawBouquet, drawFloralArch } from '../drawing/flowers';
import { drawFramingPines, drawLake, drawMeadow } from '../drawing/landscape';
import { drawCouple, drawGuest } from '../drawing/people';
import type { Random } from '../drawing/random';
import type { SceneContext } from '../drawing/sceneContext';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawGlow,
  fillGradient,
  fillPath,
  repeatShape,
  strokePath,
  type Svg,
} from '../drawing/svg';

const PETAL_COLORS = ['#fff6e5', '#ffc2b4', '#ff9f9a'];
const FIREWORK_COLORS = ['#ffd98a', '#ff9f9a', '#9be7e0', '#f7b2ee'];

export function drawCeremony(context: SceneContext): Svg {
  const { random } = context;
  return [
    drawLake(context, 560),
    drawMeadow(context, 790),
    drawFramingPines(context),
    applyTransform({ x: 0, y: 860, scale: 1.08 }, drawFloralArch(random)),
    applyTransform({ x: 10, y: 900, scale: 1.35 }, drawCouple(random)),
  ];
}

export function drawCouplePortrait(context: SceneContext): Svg {
  return [
    drawLake(context, 640),
    drawMeadow(context, 880),
    drawConfetti(context.random, PETAL_COLORS),
    applyTransform({ x: 0, y: 1260, scale: 2.7 }, drawCouple(context.random)),
  ];
}

export function drawGroupPortrait(context: SceneContext): Svg {
  const { random } = context;
  return [
    drawLake(context, 520),
    drawMeadow(context, 700),
    drawStringLights(),
    [-590, -430, -270, 590, 430, 270].map((x, index) =>
      applyTransform(
        { x, y: 860, scale: random.getNumber(1.25, 1.38) },
        drawGuest(random, index % 2 === 0),
      ),
    ),
    drawConfetti(random, PETAL_COLORS),
    applyTransform({ x: 10, y: 920, scale: 1.55 }, drawCouple(random)),
  ];
}

export function drawBridalBouquet(context: SceneContext): Svg {
  return [
    drawWall(context),
    drawTable(context),
    drawEllipse(0, 916, 170, 20, '#00000018'),
    fillGradient('M-70 600C-60 690-190 780-90 912Q0 926 90 912C190 780 60 690 70 600Z', [
      '#3f6f94',
      '#6fa3c4',
    ]),
    strokePath('M-112 780Q0 806 112 780M-118 806Q0 832 118 806', '#fffaf2', 5),
    applyTransform({ x: 0, y: 410, scale: 1.2 }, drawBouquet(context.random, 22)),
  ];
}

export function drawWeddingCake(context: SceneContext): Svg {
  const { random } = context;
  const bouquets = [
    { x: 0, y: 325, scale: 0.58 },
    { x: 130, y: 620, scale: 0.42 },
    { x: -170, y: 750, scale: 0.46 },
    { x: -520, y: 800, scale: 0.95 },
    { x: 520, y: 800, scale: 0.95 },
  ];
  return [
    drawWall(context),
    drawStringLights(),
    drawTable(context),
    drawCakeStand(),
    [440, 320, 200].map((width, index) =>
      applyTransform(
        { x: 0, y: 778 - index * 142 },
        drawCakeTier(random, width, '#fbe3d3', '#fffdf9'),
      ),
    ),
    bouquets.map((position) => applyTransform(position, drawBouquet(random, 6))),
  ];
}

function drawChampagneGlass({ getNumber }: Random): Svg {
  const bowlPath = 'M-58-560C-84-380-50-270 0-250C50-270 84-380 58-560Z';
  return [
    fillPath(bowlPath, '#ffffff44'),
    fillGradient('M-60-480C-68-370-42-280 0-260C42-280 68-370 60-480Z', ['#ffe9a8', '#f0ac3c']),
    repeatShape(36, () =>
      drawCircle(getNumber(-38, 38), getNumber(-620, -310), getNumber(1.5, 5), '#fffdf0cc'),
    ),
    strokePath(bowlPath, '#fffdf9', 4),
    strokePath('M0-250V-30M-62-18Q0-40 62-18Z', '#fffdf9', 10),
    strokePath('M0-200c-70-60-80 30 0 0c70-60 80 30 0 0l-34 80M0-200l40 70', '#ff6b57', 7),
  ];
}

export function drawToast(context: SceneContext): Svg {
  const { random } = context;
  return [
    drawWall(context),
    drawStringLights(),
    drawConfetti(random, ['#ffd98a', '#fff6e5']),
    [-1, 1].map((side) =>
      applyTransform({ x: side * 176, y: 860, angle: side * -12 }, drawChampagneGlass(random)),
    ),
    repeatShape(6, (index) =>
      applyTransform({ x: -650 + index * 260, y: 950 }, drawBouquet(random, 8)),
    ),
  ];
}

function drawFirework({ getNumber }: Random, color: string): Svg {
  return [
    drawGlow(0, 0, 220, color),
    repeatShape(72, (index) =>
      applyTransform({ x: 0, y: 0, angle: index * 5, scale: getNumber(0.4, 1) }, [
        strokePath('M0-60V-150', color, 2.4),
        drawCircle(0, -164, 3.6, '#fffdf0'),
      ]),
    ),
  ];
}

export function drawFireworks(context: SceneContext): Svg {
  const { random } = context;
  const fireworks = [-520, -190, 170, 520].map((x, index) =>
    applyTransform(
      { x, y: random.getNumber(150, 300), scale: random.getNumber(0.8, 1.25) },
      drawFirework(random, FIREWORK_COLORS[index]!),
    ),
  );
  return [
    drawLake(context, 720, fireworks),
    drawMeadow(context, 900),
    applyTransform({ x: 0, y: 960, scale: 0.95 }, drawCouple(random)),
  ];
}

export function drawSkyLanterns(context: SceneContext): Svg {
  const { getNumber } = context.random;
  const lantern = [
    drawGlow(0, 0, 90, '#ffb25e'),
    fillGradient('M-15 28L-24-18Q0-42 24-18L15 28Z', ['#ff8d4d', '#ffeeb0']),
    drawEllipse(0, 28, 15, 4, '#fffdf0'),
  ];
  return [
    drawLake(context, 680),
    repeatShape(64, (index) =>
      applyTransform(
        {
          x: getNumber(-740, 740),
          y: getNumber(30, 560),
          scale: 0.25 + (index / 60) ** 3,
          angle: getNumber(-10, 10),
        },
        lantern,
      ),
    ),
    drawMeadow(context, 880),
    applyTransform({ x: 0, y: 960, scale: 1.15 }, drawCouple(context.random)),
  ];
}
