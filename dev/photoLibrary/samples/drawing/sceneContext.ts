import type { Random } from './random';
import type { Svg } from './svg';

export interface Palette {
  zenith: string;
  sky: string;
  horizon: string;
  sun: string;
  mountain: string;
  land: string;
  shadow: string;
  water: string;
  /** The background of indoor scenes. */
  wall: string;
  starCount: number;
}

export interface SceneContext {
  random: Random;
  palette: Palette;
}

/** Draws x from -750 to 750 and y from 0 to 1000. A portrait crop keeps x from -375 to 375. */
export type DrawScene = (context: SceneContext) => Svg;

export const PALETTES = {
  dawn: {
    zenith: '#8fb5dd',
    sky: '#f3cbd2',
    horizon: '#ffe9c9',
    sun: '#fffaf0',
    mountain: '#8b8fc4',
    land: '#5d9590',
    shadow: '#1f4553',
    water: '#6fa6c4',
    wall: '#f3b9b4',
    starCount: 0,
  },
  noon: {
    zenith: '#3f9bd8',
    sky: '#93d2ec',
    horizon: '#e9f7ee',
    sun: '#fffdf0',
    mountain: '#6393bd',
    land: '#7fb866',
    shadow: '#1b5247',
    water: '#1f94b3',
    wall: '#8fcfc6',
    starCount: 0,
  },
  golden: {
    zenith: '#6fb3be',
    sky: '#f9dca2',
    horizon: '#ffbf7d',
    sun: '#fff6d8',
    mountain: '#c18579',
    land: '#a3a54f',
    shadow: '#31482f',
    water: '#3d8f99',
    wall: '#f7c873',
    starCount: 0,
  },
  sunset: {
    zenith: '#54458f',
    sky: '#ee7f88',
    horizon: '#ffcd85',
    sun: '#fff1c7',
    mountain: '#90548d',
    land: '#60467c',
    shadow: '#251d44',
    water: '#5d4b92',
    wall: '#a78bc9',
    starCount: 0,
  },
  night: {
    zenith: '#0b1338',
    sky: '#213572',
    horizon: '#7a67a6',
    sun: '#f1f0ff',
    mountain: '#34427f',
    land: '#22405f',
    shadow: '#0a152e',
    water: '#131f50',
    wall: '#1f4550',
    starCount: 260,
  },
} satisfies Record<string, Palette>;
