import { PARTY_COLORS } from './decorations';
import { drawBouquet } from './flowers';
import type { Random } from './random';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  fillGradient,
  fillPath,
  mixColors,
  strokePath,
  type Svg,
} from './svg';

// Each figure stands on the origin. An adult is 400 units tall.

interface Appearance {
  skin: string;
  hair: string;
  outfit: string;
}

const SKIN_COLORS = ['#f6cfb2', '#e9b48f', '#c98b62', '#9a6240'];
const HAIR_COLORS = ['#2c2024', '#54342a', '#8f4a2b', '#33262b'];
const DRESS_COLORS = ['#ee8f84', '#f2bd6b', '#a9a0d8', '#e9a3bb', '#6db5b0'];
const SUIT_COLORS = ['#3f5f7d', '#7a5a50', '#476a62'];
const BRIDE: Appearance = { skin: '#f0c09e', hair: '#6b3826', outfit: '#fffdf9' };
const GROOM: Appearance = { skin: '#c98b62', hair: '#2c2024', outfit: '#2b3d63' };
const LONG_HAIR_PATH = 'M-32-4C-36-48 36-48 32-4C34 24 52 44 34 70H-34C-52 44-34 24-32-4Z';

function pickAppearance({ pickItem }: Random, outfitColors: string[]): Appearance {
  return {
    skin: pickItem(SKIN_COLORS),
    hair: pickItem(HAIR_COLORS),
    outfit: pickItem(outfitColors),
  };
}

function drawHead({ skin, hair }: Appearance): Svg {
  return [
    drawEllipse(0, 0, 26, 30, skin),
    [-1, 1].map((side) => [
      drawCircle(side * 26, 3, 5, skin),
      drawEllipse(side * 16, 11, 5.5, 4, '#f0605a44'),
      drawEllipse(side * 10, 1, 2.3, 3, '#2c2024'),
      strokePath(`M${side * 6}-6q${side * 4}-3 ${side * 9} 0`, hair, 1.4),
    ]),
    strokePath('M-2 9q2 2 4 0', mixColors(skin, '#7a3524', 0.45), 1.3),
    fillPath('M-8 14Q0 16 8 14C6 25-6 25-8 14Z', '#a8403f'),
    fillPath('M-6.5 15Q0 16.6 6.5 15Q0 21.5-6.5 15Z', '#ffffff'),
    fillPath('M-27 2C-40-46 40-48 27 2Q24-13 11-20Q-4-9-22-11Z', hair),
  ];
}

function drawWoman(random: Random, appearance: Appearance, hemRadius: number): Svg {
  const { skin, hair, outfit } = appearance;
  const foldColor = mixColors(outfit, '#9a6a78', 0.22);
  const head = { x: 0, y: -346, angle: random.getNumber(0, 9) };
  return [
    drawEllipse(0, 4, hemRadius + 16, 14, '#00000022'),
    applyTransform(head, fillPath(LONG_HAIR_PATH, hair)),
    fillPath('M-8-326V-308Q-34-304-35-290L-22-250H22L35-290Q34-304 8-308V-326Z', skin),
    fillGradient(
      `M-28-284Q-13-293 0-281Q13-293 28-284L20-228Q${hemRadius * 0.7}-170 ${hemRadius} 0Q0 20-${hemRadius} 0Q-${hemRadius * 0.7}-170-20-228Z`,
      [outfit, outfit, mixColors(outfit, foldColor, 0.6)],
    ),
    [-0.66, -0.25, 0.2, 0.62].map((ratio) =>
      strokePath(
        `M${ratio * 24}-210Q${ratio * hemRadius * 0.8}-130 ${ratio * hemRadius} 2`,
        foldColor,
        1.5,
      ),
    ),
    strokePath('M-30-293L-42-240L-6-214M30-293L42-240L6-214', skin, 13),
    applyTransform({ x: 0, y: -218, scale: 0.24 }, drawBouquet(random, 8)),
    applyTransform(head, [
      drawHead(appearance),
      [-26, -18, -9].map((x) => drawCircle(x, -40 - x * 0.8, 5, '#fff1e2')),
    ]),
  ];
}

function drawMan(appearance: Appearance): Svg {
  const { skin, outfit } = appearance;
  const darkColor = mixColors(outfit, '#10142a', 0.35);
  return [
    drawEllipse(0, 4, 62, 11, '#00000022'),
    fillPath('M-36-190H36L29-6H7L0-150L-7-6H-29Z', darkColor),
    strokePath('M-32-2H-13M13-2H32', '#3a2622', 13),
    strokePath('M0-340V-316M-49-180v6M49-180v6', skin, 17),
    strokePath(
      'M-35-306Q-52-260-49-192M35-306Q52-260 49-192',
      mixColors(outfit, darkColor, 0.5),
      21,
    ),
    fillPath('M-12-326L-41-314L-35-240L-39-168H-8L0-196L8-168H39L35-240L41-314L12-326Z', outfit),
    fillPath('M-12-326L-26-300L0-232L26-300L12-326Z', darkColor),
    fillPath('M-12-326L-13-306L0-250L13-306L12-326L0-320Z', '#fffdf9'),
    fillPath('M-11-322L11-310V-322L-11-310Z', '#ff6b57'),
    drawCircle(25, -290, 5.5, '#ffc2b4'),
    [-226, -208].map((y) => drawCircle(0, y, 2.2, '#e9c98a')),
    applyTransform({ x: -1, y: -360, angle: -5 }, drawHead(appearance)),
  ];
}

export function drawCouple(random: Random): Svg {
  return [
    applyTransform({ x: 44, y: -4 }, drawMan(GROOM)),
    fillPath('M-46-380C-110-350-110-220-215-110Q-130-60-50-130Z', '#ffffff88'),
    applyTransform({ x: -34, y: 0 }, drawWoman(random, BRIDE, 112)),
  ];
}

export function drawGuest(random: Random, hasDress: boolean): Svg {
  return hasDress
    ? drawWoman(random, pickAppearance(random, DRESS_COLORS), 58)
    : drawMan(pickAppearance(random, SUIT_COLORS));
}

export function drawChild(random: Random, outfit: string, hasDress: boolean): Svg {
  const appearance = pickAppearance(random, [outfit]);
  const { skin, hair } = appearance;
  const leftHandY = random.pickItem([-190, -96]);
  return [
    drawEllipse(0, 4, 56, 9, '#00000022'),
    strokePath(
      `M-14-70V-8M14-70V-8M-24-148Q-52-140-62 ${leftHandY}M24-148Q54-152 64-194`,
      skin,
      14,
    ),
    strokePath('M-24-2H-13M13-2H24', '#fffdf9', 14),
    hasDress
      ? fillPath('M-24-162H24L50-56Q0-40-50-56Z', outfit)
      : [
          fillPath('M-29-90H29L31-46H3L0-62L-3-46H-31Z', '#34507a'),
          fillPath('M-24-162H24L42-154L38-134L28-137L31-82H-31L-28-137L-38-134L-42-154Z', outfit),
        ],
    strokePath('M-25-130H25M-26-114H26M-27-98H27', '#ffffff99', 4),
    applyTransform({ x: 0, y: -194, scale: 1.25, angle: random.getNumber(-9, 9) }, [
      hasDress ? [-33, 33].map((x) => drawCircle(x, -14, 13, hair)) : [],
      drawHead(appearance),
      fillPath('M-17-29L0-76L17-29Q0-23-17-29Z', random.pickItem(PARTY_COLORS)),
      strokePath('M-12-39L9-46M-6-54L4-58', '#fffdf9', 3),
      drawCircle(0, -77, 5.5, '#fffdf9'),
    ]),
  ];
}
