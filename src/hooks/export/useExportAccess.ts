import { findAccessProblem, type AccessProblem } from '@/services/export/deviceChecks';
import type { ExportFormat } from '@/services/export/exportJob';

import { useAsyncAction } from '../useAsyncAction';
import { useLibraryPermission } from '../useLibraryPermission';
import { useServices } from '../useServices';

export interface ExportAccess {
  problem: AccessProblem | null;
  /** False when only the system's settings can change the permission. */
  canPrompt: boolean;
  requestAccess(): void;
}

export function useExportAccess(format: ExportFormat): ExportAccess {
  const { photoLibrary } = useServices().platform;
  const { permissionState, requestPermission } = useLibraryPermission();
  const permission = permissionState.status === 'loaded' ? permissionState.data : null;
  const canPrompt = permission === 'undetermined';
  const { runAction } = useAsyncAction(() =>
    canPrompt ? requestPermission() : photoLibrary.openSystemSettings(),
  );
  return {
    problem: permission && findAccessProblem(format, permission),
    canPrompt,
    requestAccess: runAction,
  };
}
