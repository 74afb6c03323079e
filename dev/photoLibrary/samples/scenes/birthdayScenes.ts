import {
  drawBalloon,
  drawBunting,
  drawCakeStand,
  drawCakeTier,
  drawConfetti,
  drawTable,
  drawWall,
  getPartyColor,
  PARTY_COLORS,
} from '../drawing/decorations';
import { drawForest, drawMeadow, drawSky } from '../drawing/landscape';
import { drawChild } from '../drawing/people';
import type { Random } from '../drawing/random';
import type { SceneContext } from '../drawing/sceneContext';
import {
  applyTransform,
  drawCircle,
  drawGlow,
  drawRect,
  fillGradient,
  mixColors,
  repeatShape,
  strokePath,
  type Svg,
} from '../drawing/svg';

/** Draws a bunch of balloons on each side, `offsetX` from the centre. */
function drawBalloonBunches({ getNumber }: Random, offsetX: number): Svg {
  return repeatShape(14, (index) => {
    const x = (index < 7 ? -offsetX : offsetX) + getNumber(-110, 110);
    const y = 300 + (index % 7) * 42;
    return applyTransform(
      { x, y, scale: getNumber(0.9, 1.25), angle: getNumber(-12, 12) },
      drawBalloon(getPartyColor(index)),
    );
  });
}

function drawPartyRoom(context: SceneContext): Svg {
  const { random } = context;
  return [
    drawWall(context),
    drawBunting(),
    drawBalloonBunches(random, 540),
    drawTable(context),
    drawConfetti(random, PARTY_COLORS),
  ];
}

function drawCandle(color: string): Svg {
  return [
    drawGlow(0, -120, 80, '#ffe9a8'),
    drawRect(-7, -92, 14, 92, color),
    strokePath('M-5-16l10-8M-5-42l10-8M-5-68l10-8', '#fffdf9', 4),
    fillGradient('M0-142C18-116 14-98 0-98S-18-116 0-142Z', ['#ff8d3c', '#ffeeb0']),
  ];
}

export function drawBirthdayCake(context: SceneContext): Svg {
  const { random } = context;
  const icing = random.pickItem(['#fffdf9', '#6b3f34']);
  return [
    drawPartyRoom(context),
    drawCakeStand(),
    applyTransform({ x: 0, y: 778 }, drawCakeTier(random, 440, '#f783ac', icing)),
    applyTransform({ x: 0, y: 636 }, drawCakeTier(random, 320, '#ffb3c7', icing)),
    repeatShape(110, (index) =>
      drawCircle(random.getNumber(-150, 150), random.getNumber(500, 750), 3, getPartyColor(index)),
    ),
    repeatShape(5, (index) =>
      applyTransform({ x: (index - 2) * 56, y: 496 }, drawCandle(getPartyColor(index))),
    ),
  ];
}

function drawGift(color: string): Svg {
  return [
    drawRect(-100, -150, 200, 150, color),
    repeatShape(24, (index) =>
      drawCircle(-82 + (index % 6) * 33, -108 + Math.floor(index / 6) * 30, 5, '#ffffff88'),
    ),
    drawRect(-108, -162, 216, 38, mixColors(color, '#ffffff', 0.25)),
    drawRect(-100, -124, 200, 7, '#00000020'),
    drawRect(-12, -162, 24, 162, '#fff6e5'),
    strokePath('M0-166c-70-80-100 4 0 0c70-80 100 4 0 0', '#fff6e5', 11),
  ];
}

export function drawGifts(context: SceneContext): Svg {
  const firstColorIndex = Math.floor(context.random.getNumber(0, PARTY_COLORS.length));
  const positions = [
    { x: 0, y: 860, scale: 1.7 },
    { x: -10, y: 586, scale: 1.15 },
    { x: -230, y: 920, scale: 1 },
    { x: 240, y: 930, scale: 0.85 },
  ];
  return [
    drawPartyRoom(context),
    positions.map((position, index) =>
      applyTransform(position, drawGift(getPartyColor(firstColorIndex + index))),
    ),
  ];
}

export function drawGardenParty(context: SceneContext): Svg {
  const { random } = context;
  return [
    drawSky(context, 740),
    drawForest(context, 730),
    drawMeadow(context, 700),
    drawBunting(),
    drawBalloonBunches(random, 620),
    drawConfetti(random, PARTY_COLORS),
    [0, -240, 480, 240, -480].map((x, index) =>
      applyTransform(
        { x, y: 920 - Math.abs(x) / 12, scale: 1.95 - Math.abs(x) / 1300 },
        drawChild(random, getPartyColor(index), index % 2 === 0),
      ),
    ),
  ];
}

export function drawChildPortrait(context: SceneContext): Svg {
  const { random } = context;
  return [
    drawWall(context),
    drawBunting(),
    drawBalloonBunches(random, 440),
    drawConfetti(random, PARTY_COLORS),
    applyTransform({ x: 0, y: 1240, scale: 3.8 }, drawChild(random, '#ff6b57', true)),
  ];
}

export function drawBalloonRelease(context: SceneContext): Svg {
  const { getNumber } = context.random;
  return [
    drawSky(context, 1020),
    drawForest(context, 1005),
    drawConfetti(context.random, ['#fffdf9']),
    repeatShape(54, (index) =>
      applyTransform(
        {
          x: getNumber(-720, 720),
          y: getNumber(40, 880),
          scale: 0.35 + (index / 48) ** 2,
          angle: getNumber(-14, 14),
        },
        drawBalloon(getPartyColor(index)),
      ),
    ),
  ];
}
