/** Upright 8-bit pixels, four bytes each, in rows without padding. */
export interface PixelImage {
  width: number;
  height: number;
  channelOrder: 'rgba' | 'bgra';
  data: Uint8Array;
}
