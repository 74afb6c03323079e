import { useEffect, useState } from 'react';

import { createPhotoPicker, type PhotoPicker } from '@/services/projects/photoPicker';

import { useServices } from '../useServices';

/** Requires library permission. Only the first render's `projectAssetIds` are used. */
export function usePhotoPicker(projectAssetIds: readonly string[] = []): PhotoPicker {
  const { platform } = useServices();
  const [picker] = useState(() => createPhotoPicker(platform, projectAssetIds));
  useEffect(() => picker.watchLibrary(), [picker]);
  return picker;
}
