import type { ReactNode } from 'react';

import { Button, EmptyState, LoadStateView, Screen, TopBar } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLibraryPermission } from '@/hooks/useLibraryPermission';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

interface LibraryPermissionGateProps {
  screenTitle: string;
  children: (isLimited: boolean) => ReactNode;
}

/** Renders `children` once the library is readable, and a screen that asks for access until then. */
export function LibraryPermissionGate({
  screenTitle,
  children,
}: LibraryPermissionGateProps): ReactNode {
  const { t } = useTranslation();
  const { photoLibrary } = useServices().platform;
  const { permissionState, requestPermission } = useLibraryPermission();
  const permissionRequest = useAsyncAction(requestPermission);
  const { runAction: openSettings } = useAsyncAction(() => photoLibrary.openSystemSettings());
  const permission = permissionState.status === 'loaded' ? permissionState.data : null;

  if (permission === 'granted' || permission === 'limited') {
    return children(permission === 'limited');
  }
  return (
    <Screen header={<TopBar title={screenTitle} backIcon="close" />}>
      <LoadStateView state={permissionState} skeleton={null}>
        {() =>
          permission === 'denied' ? (
            <EmptyState
              icon="lock-closed"
              title={t('library.permission.deniedTitle')}
              message={t('library.permission.deniedMessage')}
            >
              <Button
                label={t('library.permission.openSettings')}
                icon="settings-outline"
                onPress={openSettings}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="images"
              title={t('library.permission.requestTitle')}
              message={t('library.permission.requestMessage')}
            >
              <Button
                label={t('library.permission.request')}
                isLoading={permissionRequest.isPending}
                onPress={permissionRequest.runAction}
              />
            </EmptyState>
          )
        }
      </LoadStateView>
    </Screen>
  );
}
