import { ACCESS_CODE_LENGTH } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import {
  Button,
  IconButton,
  Notice,
  Screen,
  StepHeading,
  Text,
  TextField,
  TextLink,
  TopBar,
} from '@/components/ui';
import { useRedeemForm } from '@/hooks/pro/useRedeemForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

function RedeemNotice({ error, isOnline }: { error: unknown; isOnline: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!isOnline) {
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('account.offline')} />;
  }
  if (hasErrorCode(error, 'code_limit_reached')) {
    return (
      <Notice
        tone="danger"
        title={t('pro.redeem.limitTitle')}
        message={t('pro.redeem.limitMessage')}
      />
    );
  }
  return error !== null && <Notice tone="danger" message={getErrorMessage(t, error)} />;
}

export function RedeemScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useRedeemForm();

  return (
    <Screen
      isScrollable
      header={<TopBar />}
      footer={
        <>
          <RedeemNotice error={form.formError} isOnline={isOnline} />
          <Button
            label={t('pro.redeem.submit')}
            isLoading={form.isPending}
            isDisabled={!isOnline}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <StepHeading
        icon="key-outline"
        title={t('pro.redeem.title')}
        message={t('pro.redeem.message')}
      />
      <TextField
        label={t('pro.accessCode')}
        placeholder={t('pro.redeem.placeholder', { length: ACCESS_CODE_LENGTH })}
        value={form.text}
        errorMessage={form.fieldErrorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        onChangeText={form.changeText}
        onSubmitEditing={form.submitForm}
        trailing={
          form.text === '' ? (
            <TextLink
              label={t('pro.redeem.paste')}
              color="text"
              onPress={form.pasteCode}
              style={styles.pasteButton}
            />
          ) : (
            <IconButton
              icon="close-circle"
              label={t('pro.redeem.clear')}
              color="textSecondary"
              onPress={() => form.changeText('')}
            />
          )
        }
      />
      <Text variant="small" color="textSecondary">
        {t('pro.redeem.pasteHint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ pasteButton: { paddingHorizontal: SPACING.sm } });
