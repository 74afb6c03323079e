import type { DrawScene, PALETTES } from './drawing/sceneContext';
import * as birthday from './scenes/birthdayScenes';
import * as coast from './scenes/coastScenes';
import * as mountain from './scenes/mountainScenes';
import * as wedding from './scenes/weddingScenes';

export type Orientation = 'landscape' | 'portrait';

/** A `burst` gives three photos. The variant becomes the suffix of the filename. */
type Shot = [
  localTime: string,
  drawScene: DrawScene,
  paletteName: keyof typeof PALETTES,
  orientation: Orientation,
  variant?: 'burst' | 'blurred',
];

export interface SampleAlbum {
  title: string;
  filenamePrefix: string;
  shots: Shot[];
}

export const SAMPLE_ALBUMS: SampleAlbum[] = [
  {
    title: 'Lakeside wedding',
    filenamePrefix: 'wedding',
    shots: [
      ['2026-06-13T14:00', wedding.drawCouplePortrait, 'golden', 'landscape'],
      ['2026-06-13T14:02', wedding.drawCeremony, 'dawn', 'portrait'],
      ['2026-06-13T14:04', wedding.drawBridalBouquet, 'night', 'portrait'],
      ['2026-06-13T14:06', wedding.drawCeremony, 'noon', 'landscape', 'burst'],
      ['2026-06-13T16:10', wedding.drawGroupPortrait, 'golden', 'landscape'],
      ['2026-06-13T16:12', wedding.drawCouplePortrait, 'noon', 'portrait', 'blurred'],
      ['2026-06-13T16:15', mountain.drawCanoeOnLake, 'dawn', 'landscape'],
      ['2026-06-13T16:18', wedding.drawToast, 'sunset', 'portrait'],
      ['2026-06-13T16:21', wedding.drawBridalBouquet, 'golden', 'landscape'],
      ['2026-06-13T16:24', wedding.drawWeddingCake, 'noon', 'portrait'],
      ['2026-06-13T19:30', wedding.drawGroupPortrait, 'dawn', 'landscape'],
      ['2026-06-13T19:33', wedding.drawBridalBouquet, 'dawn', 'portrait'],
      ['2026-06-13T19:36', wedding.drawCouplePortrait, 'sunset', 'portrait', 'burst'],
      ['2026-06-13T19:40', wedding.drawToast, 'night', 'landscape'],
      ['2026-06-13T21:45', wedding.drawSkyLanterns, 'sunset', 'landscape'],
      ['2026-06-13T21:48', wedding.drawGroupPortrait, 'night', 'landscape', 'blurred'],
      ['2026-06-13T21:52', wedding.drawWeddingCake, 'night', 'landscape'],
      ['2026-06-13T21:56', wedding.drawSkyLanterns, 'night', 'portrait'],
      ['2026-06-13T22:00', wedding.drawGroupPortrait, 'sunset', 'landscape'],
      ['2026-06-13T22:05', wedding.drawFireworks, 'night', 'landscape'],
    ],
  },
  {
    title: 'Mia turns five',
    filenamePrefix: 'birthday',
    shots: [
      ['2026-05-30T15:00', birthday.drawGardenParty, 'noon', 'landscape'],
      ['2026-05-30T15:03', birthday.drawGifts, 'golden', 'portrait'],
      ['2026-05-30T15:06', birthday.drawBirthdayCake, 'noon', 'landscape', 'burst'],
      ['2026-05-30T15:09', birthday.drawChildPortrait, 'sunset', 'portrait'],
      ['2026-05-30T16:20', birthday.drawBalloonRelease, 'noon', 'portrait'],
      ['2026-05-30T16:22', birthday.drawGifts, 'dawn', 'landscape'],
      ['2026-05-30T16:25', birthday.drawGardenParty, 'dawn', 'landscape', 'blurred'],
      ['2026-05-30T16:28', birthday.drawChildPortrait, 'golden', 'landscape'],
      ['2026-05-30T16:31', birthday.drawBirthdayCake, 'night', 'portrait'],
      ['2026-05-30T16:34', birthday.drawGardenParty, 'golden', 'portrait'],
      ['2026-05-30T19:00', birthday.drawChildPortrait, 'noon', 'portrait'],
      ['2026-05-30T19:04', birthday.drawBalloonRelease, 'sunset', 'landscape'],
    ],
  },
  {
    title: 'Coast and mountains',
    filenamePrefix: 'trip',
    shots: [
      ['2026-05-08T11:00', coast.drawHarborVillage, 'noon', 'landscape'],
      ['2026-05-08T11:06', coast.drawBeachFromAbove, 'noon', 'portrait'],
      ['2026-05-08T11:12', coast.drawLighthouse, 'noon', 'portrait'],
      ['2026-05-08T19:20', coast.drawRegatta, 'golden', 'landscape'],
      ['2026-05-08T19:26', coast.drawHarborVillage, 'golden', 'landscape', 'blurred'],
      ['2026-05-08T19:38', coast.drawLighthouse, 'sunset', 'landscape'],
      ['2026-05-08T19:52', coast.drawHarborVillage, 'night', 'portrait'],
      ['2026-05-09T06:10', mountain.drawCampsite, 'dawn', 'landscape'],
      ['2026-05-09T06:20', mountain.drawHotAirBalloons, 'dawn', 'landscape', 'burst'],
      ['2026-05-09T06:32', mountain.drawHotAirBalloons, 'golden', 'portrait'],
      ['2026-05-09T19:30', mountain.drawCanoeOnLake, 'golden', 'portrait'],
      ['2026-05-09T19:42', mountain.drawCanoeOnLake, 'sunset', 'landscape'],
      ['2026-05-09T19:56', mountain.drawCampsite, 'night', 'landscape'],
      ['2026-05-10T10:00', mountain.drawCanoeOnLake, 'noon', 'landscape'],
      ['2026-05-10T10:08', coast.drawRegatta, 'dawn', 'portrait'],
      ['2026-05-10T10:16', coast.drawBeachFromAbove, 'golden', 'landscape'],
      ['2026-05-10T19:25', coast.drawHarborVillage, 'sunset', 'landscape'],
      ['2026-05-10T19:33', mountain.drawHotAirBalloons, 'sunset', 'portrait'],
      ['2026-05-10T19:41', coast.drawRegatta, 'sunset', 'landscape'],
      ['2026-05-10T19:55', coast.drawLighthouse, 'night', 'portrait'],
    ],
  },
];
