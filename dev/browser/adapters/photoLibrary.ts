import isEqual from 'fast-deep-equal';

import type { AssetAvailability, PhotoLibrary } from '@/platform';

import type { SystemNotices } from '../phone/systemNotices';
import type { SettingsStore } from '../settingsStore';
import { findCreatedAlbum, listCreatedAlbums, saveCreatedAlbum } from './createdAlbums';
import type { LibraryClient } from './libraryClient';
import { presentFileChooser } from './systemPicker';

const LIMITED_ACCESS_INCREMENT = 6;

const LIBRARY_SETTING_KEYS = [
  'permission',
  'libraryAssetCount',
  'limitedAssetCount',
  'missingAssetIds',
  'cloudAssetIds',
] as const;

export function createBrowserPhotoLibrary(
  settingsStore: SettingsStore,
  libraryClient: LibraryClient,
  systemNotices: SystemNotices,
): PhotoLibrary {
  const { getSettings, updateSettings } = settingsStore;

  async function isAssetVisible(assetId: string): Promise<boolean> {
    if (!navigator.onLine) {
      return ['granted', 'limited'].includes(getSettings().permission);
    }
    const assets = await libraryClient.listAssets({ assetIds: [assetId], offset: 0, limit: 1 });
    return assets.length > 0;
  }

  async function getAvailability(assetId: string): Promise<AssetAvailability> {
    const { missingAssetIds, cloudAssetIds } = getSettings();
    if (missingAssetIds.includes(assetId) || !(await isAssetVisible(assetId))) {
      return 'missing';
    }
    return cloudAssetIds.includes(assetId) ? 'in_cloud' : 'local';
  }

  function isAssetReadable(assetId: string): boolean {
    const { missingAssetIds, unreadableAssetIds, cloudAssetIds, isOffline } = getSettings();
    if (missingAssetIds.includes(assetId) || unreadableAssetIds.includes(assetId)) {
      return false;
    }
    return getSettings().permission !== 'denied' && !(isOffline && cloudAssetIds.includes(assetId));
  }

  return {
    hasSystemPicker: true,
    getAvailability,
    getPermission: async () => getSettings().permission,
    async requestPermission() {
      if (getSettings().permission === 'undetermined') {
        updateSettings({ permission: getSettings().permissionAnswer });
      }
      return getSettings().permission;
    },
    async presentLimitedAccessPicker() {
      const limitedAssetCount = getSettings().limitedAssetCount + LIMITED_ACCESS_INCREMENT;
      updateSettings({ limitedAssetCount });
      systemNotices.showNotice({
        title: 'Limited access',
        text: `${limitedAssetCount} photos allowed`,
      });
    },
    presentSystemPicker: (selectionLimit) => presentFileChooser(libraryClient, selectionLimit),
    async openSystemSettings() {
      systemNotices.showNotice({
        title: 'Settings',
        text: 'Change photo access in the dev panel.',
      });
    },
    addChangeListener: (listener) =>
      settingsStore.addListener((settings, previous) => {
        if (LIBRARY_SETTING_KEYS.some((key) => !isEqual(settings[key], previous[key]))) {
          listener();
        }
      }),
    async listAlbums() {
      if (getSettings().permission !== 'granted') {
        return [];
      }
      const createdAlbums = listCreatedAlbums().map(({ id, title }) => ({ id, title }));
      return [...(await libraryClient.listAlbums()), ...createdAlbums];
    },
    listAssets({ albumId, ...query }) {
      const createdAlbum = findCreatedAlbum(albumId);
      return libraryClient.listAssets({
        ...query,
        ...(createdAlbum ? { assetIds: createdAlbum.assetIds } : { albumId }),
        excludedAssetIds: getSettings().missingAssetIds,
      });
    },
    getDisplayUri: (assetId, size) =>
      isAssetReadable(assetId)
        ? libraryClient.getAssetUrl(assetId, size)
        : `data:image/jpeg,unreadable-${encodeURIComponent(assetId)}`,
    async getOriginalUri(assetId) {
      await settingsStore.waitUntil(({ stalledAssetIds }) => !stalledAssetIds.includes(assetId));
      if (!isAssetReadable(assetId)) {
        throw new Error(`Asset ${assetId} is not readable`);
      }
      return libraryClient.getAssetUrl(assetId, 'full');
    },
    async createAlbum(title, firstAssetId) {
      const album = { id: crypto.randomUUID(), title };
      saveCreatedAlbum({ ...album, assetIds: [firstAssetId] });
      return album;
    },
    async addAssetsToAlbum(albumId, assetIds) {
      const album = findCreatedAlbum(albumId);
      if (!album) {
        throw new Error(`Album ${albumId} does not exist or is read-only`);
      }
      saveCreatedAlbum({ ...album, assetIds: [...album.assetIds, ...assetIds] });
    },
  };
}
