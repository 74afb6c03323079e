export type LibraryPermission = 'undetermined' | 'denied' | 'limited' | 'granted';

export type AssetAvailability = 'local' | 'in_cloud' | 'missing';

export interface LibraryAsset {
  id: string;
  filename: string;
  /** Capture time in epoch milliseconds. */
  takenAt: number | null;
  /** As the library reports them: 0 when unknown, and not rotated on some phones. */
  width: number;
  height: number;
}

export interface LibraryAlbum {
  id: string;
  title: string;
}

export interface AssetQuery {
  albumId?: string;
  /** Inclusive lower bound of `takenAt`. */
  takenFrom?: number;
  /** Exclusive upper bound of `takenAt`. */
  takenBefore?: number;
  offset: number;
  limit: number;
}

export interface SystemPickerResult {
  assets: LibraryAsset[];
  /** Picked photos that have no asset id, or that limited access excludes. */
  unidentifiedCount: number;
}

/** The phone's photo library. No method moves, changes or deletes an original. */
export interface PhotoLibrary {
  /** Whether `presentSystemPicker` can return asset ids on this operating system. */
  readonly hasSystemPicker: boolean;
  getPermission(): Promise<LibraryPermission>;
  requestPermission(): Promise<LibraryPermission>;
  presentLimitedAccessPicker(): Promise<void>;
  presentSystemPicker(selectionLimit: number): Promise<SystemPickerResult>;
  openSystemSettings(): Promise<void>;
  /** Returns the function that removes `listener`. */
  addChangeListener(listener: () => void): () => void;
  /** Returns none under limited access on iOS. */
  listAlbums(): Promise<LibraryAlbum[]>;
  /** Lists images, newest first. */
  listAssets(query: AssetQuery): Promise<LibraryAsset[]>;
  /** Makes no network request. Without permission every asset is reported as `missing`. */
  getAvailability(assetId: string): Promise<AssetAvailability>;
  /** Returns a source URI for expo-image. Loading it may download an iCloud original. */
  getDisplayUri(assetId: string, size: 'thumbnail' | 'full'): string;
  /** Returns the original's URI for `FileStore.openReader`. May download an iCloud original. */
  getOriginalUri(assetId: string): Promise<string>;
  /**
   * Android cannot create an empty album, so the first asset is required. There the title becomes a
   * directory name, and an existing directory is reused. Rejects under limited access on iOS.
   */
  createAlbum(title: string, firstAssetId: string): Promise<LibraryAlbum>;
  /** Adds references on iOS and copies, with new asset ids, on Android. */
  addAssetsToAlbum(albumId: string, assetIds: string[]): Promise<void>;
}
