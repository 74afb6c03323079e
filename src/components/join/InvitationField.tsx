import { extractLinkToken, parseInvitation } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError, Icon, IconButton, Text, TextField, TextLink } from '@/components/ui';
import type { JoinFormField } from '@/hooks/join/useJoinForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

interface InvitationFieldProps extends JoinFormField {
  onSubmitEditing: () => void;
}

/** Replaces the text of a link, which is too long to read in a field. */
function LinkConfirmation({ onChangeText, errorMessage }: JoinFormField): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = errorMessage === null ? 'keepText' : 'dangerText';
  return (
    <View>
      <View style={[styles.link, errorMessage !== null && styles.invalidLink]}>
        <Icon name="link" color={color} />
        <Text weight="semibold" color={color} style={styles.linkLabel}>
          {t('reviewer.join.linkAdded')}
        </Text>
        <IconButton
          icon="close"
          label={t('reviewer.join.removeLink')}
          color={color}
          onPress={() => onChangeText('')}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

/** Takes a code, a link, or a whole message that contains a link. */
export function InvitationField(fieldProps: InvitationFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clipboard } = useServices().platform;
  const showToast = useToast();

  const { runAction: pasteInvitation } = useAsyncAction(async () => {
    const invitation = parseInvitation(await clipboard.getText());
    if (invitation === null) {
      showToast({ message: t('reviewer.join.nothingToPaste') });
    } else {
      fieldProps.onChangeText('code' in invitation ? invitation.code : invitation.link);
    }
  });

  if (extractLinkToken(fieldProps.value) !== null) {
    return <LinkConfirmation {...fieldProps} />;
  }
  return (
    <TextField
      label={t('reviewer.join.invitationLabel')}
      placeholder={t('reviewer.join.invitationPlaceholder')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      enterKeyHint="next"
      submitBehavior="submit"
      trailing={
        <TextLink
          label={t('reviewer.join.paste')}
          color="text"
          onPress={pasteInvitation}
          style={styles.pasteButton}
        />
      }
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.input,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.keepFill,
  },
  invalidLink: { backgroundColor: colors.dangerFill },
  linkLabel: { flex: 1 },
  pasteButton: { paddingHorizontal: SPACING.sm },
}));
