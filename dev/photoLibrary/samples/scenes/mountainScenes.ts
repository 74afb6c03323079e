import { getPartyColor } from '../drawing/decorations';
import {
  drawForest,
  drawFramingPines,
  drawLake,
  drawMeadow,
  drawMountains,
  drawSky,
} from '../drawing/landscape';
import type { SceneContext } from '../drawing/sceneContext';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawGlow,
  fillGradient,
  fillPath,
  strokePath,
  type Svg,
} from '../drawing/svg';

export function drawCanoeOnLake(context: SceneContext): Svg {
  const canoe = [
    drawEllipse(0, 26, 170, 10, '#0a152e33'),
    [-56, 56].map((x, index) =>
      applyTransform({ x, y: 0 }, [
        strokePath('M0-8V-44', index === 0 ? '#fffaf2' : '#ffc145', 28),
        drawCircle(0, -76, 14, '#e9b48f'),
        fillPath('M-24-78L-13-83Q0-104 13-83L24-78Z', '#54342a'),
      ]),
    ),
    fillGradient('M-160-26Q0 4 160-26Q150 26 100 26H-100Q-150 26-160-26Z', ['#ff6b57', '#c03e2b']),
    strokePath('M-36-50L-92 40M76-50L20 40', '#f3d3a0', 5),
  ];
  return [
    drawLake(context, 540),
    applyTransform({ x: context.random.getNumber(-90, 90), y: 790, scale: 1.15 }, canoe),
    drawFramingPines(context),
  ];
}

function drawHotAirBalloon(color: string): Svg {
  return [
    strokePath('M-22 118L-13 152M22 118L13 152', '#54342a', 2),
    fillPath('M-16 150H16L13 174H-13Z', '#8a5a3c'),
    [1, 0.78, 0.5, 0.18].map((ratio, index) =>
      fillPath(
        `M${-22 * ratio} 120C${-150 * ratio} 0 ${-110 * ratio}-110 0-110S${150 * ratio} 0 ${22 * ratio} 120Z`,
        index % 2 === 0 ? color : '#fff6e5',
      ),
    ),
    fillPath('M0-110C110-110 150 0 22 120H8C90 0 80-96 0-110Z', '#251d4422'),
    strokePath('M-21 120H21', '#54342a', 6),
  ];
}

export function drawHotAirBalloons(context: SceneContext): Svg {
  const { getNumber, pickItem } = context.random;
  const firstColorIndex = pickItem([0, 2, 4]);
  return [
    drawSky(context, 900),
    drawMountains(context, 900),
    drawForest(context, 925),
    drawMeadow(context, 890),
    [-640, 640, -290, 300, -470, 480].map((x, index) =>
      applyTransform(
        { x, y: getNumber(130, 560), scale: 0.35 + index * 0.11 },
        drawHotAirBalloon(getPartyColor(firstColorIndex + index)),
      ),
    ),
    applyTransform({ x: 0, y: 350, scale: 1.8 }, drawHotAirBalloon(getPartyColor(firstColorIndex))),
  ];
}

export function drawCampsite(context: SceneContext): Svg {
  const tent = [
    drawGlow(0, -60, 330, '#ffb25e'),
    fillPath('M0-200L-150-180L-260-10L-130 0Z', '#e0663f'),
    fillGradient('M0-200L140 0H-140Z', ['#ff9a4d', '#ffc66e']),
    fillPath('M0-160Q14-60 60 0H-60Q-14-60 0-160Z', '#fff3c4'),
    strokePath('M0-200L200 6M-150-180L-300 0', '#fff6e5aa', 2),
  ];
  const campfire = [
    drawGlow(0, -30, 190, '#ffb25e'),
    strokePath('M-42 8L42-8M-42-8L42 8', '#54342a', 14),
    fillGradient('M0-8C-56-14-30-60-18-70Q-14-52-6-54Q-14-90 10-116C8-76 66-20 0-8Z', [
      '#ff6b3c',
      '#ffe9a8',
    ]),
  ];
  return [
    drawLake(context, 560),
    drawMeadow(context, 760),
    drawFramingPines(context),
    applyTransform({ x: -40, y: 880 }, tent),
    applyTransform({ x: 250, y: 920 }, campfire),
  ];
}
