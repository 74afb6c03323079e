import { MAX_TITLE_LENGTH } from '@shortroll/contract';
import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/ui';
import type { TitleInput } from '@/hooks/projects/useTitleInput';
import { useTranslation } from '@/i18n';

interface TitleFieldProps extends Pick<
  ComponentProps<typeof TextField>,
  'autoFocus' | 'onSubmitEditing' | 'style'
> {
  input: TitleInput;
}

export function TitleField({ input, ...fieldProps }: TitleFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('projects.titleField.label')}
      placeholder={t('projects.titleField.placeholder')}
      value={input.title}
      characterLimit={MAX_TITLE_LENGTH}
      errorMessage={input.errorMessage}
      enterKeyHint="done"
      selectTextOnFocus={!input.hasChanges}
      onChangeText={input.setTitle}
      {...fieldProps}
    />
  );
}
