import { useState, type ReactNode } from 'react';

import { Button, Dialog, Icon, Notice, Row, RowGroup, Screen, Text, TopBar } from '@/components/ui';
import { useDataDeletion, type DeletionTarget } from '@/hooks/account/useDataDeletion';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n';

const DELETED_ITEMS = {
  cloudData: ['shares', 'previews', 'feedback'],
  account: ['account', 'shares', 'previews', 'feedback'],
} as const;
const RETAINED_ITEMS = ['originals', 'projects', 'receivedFeedback'] as const;

function DeletionScreen({ target }: { target: DeletionTarget }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDataDeletion(target);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = t(`account.deletion.${target}.label`);

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    void deletion.runAction();
  }

  return (
    <Screen
      isScrollable
      header={<TopBar title={label} />}
      footer={
        <>
          {!isOnline && (
            <Notice tone="warning" icon="cloud-offline-outline" message={t('account.offline')} />
          )}
          {deletion.errorMessage !== null && (
            <Notice tone="danger" message={deletion.errorMessage} />
          )}
          <Button
            label={label}
            variant="danger"
            isLoading={deletion.isPending}
            isDisabled={!isOnline}
            onPress={() => setIsDialogOpen(true)}
          />
        </>
      }
    >
      <Text color="textSecondary">{t(`account.deletion.${target}.message`)}</Text>
      <RowGroup title={t('account.deletion.deletedTitle')}>
        {DELETED_ITEMS[target].map((item) => (
          <Row
            key={item}
            leading={<Icon name="close-circle" color="dangerText" />}
            label={t(`account.deletion.items.${item}`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('account.deletion.retainedTitle')}>
        {RETAINED_ITEMS.map((item) => (
          <Row
            key={item}
            leading={<Icon name="checkmark-circle" color="keepText" />}
            label={t(`account.deletion.items.${item}`)}
          />
        ))}
      </RowGroup>
      <Dialog
        isOpen={isDialogOpen}
        isDestructive
        icon="trash-outline"
        title={t(`account.deletion.${target}.confirmTitle`)}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}

export function DeleteCloudDataScreen(): ReactNode {
  return <DeletionScreen target="cloudData" />;
}

export function DeleteAccountScreen(): ReactNode {
  return <DeletionScreen target="account" />;
}
