import { getInputIssue } from '@shortroll/contract';
import type { ZodType } from 'zod';

import { ApiError } from '@/api/apiError';
import { PreviewError } from '@/services/previews/previewFile';

import type { Translate } from './messageTypes';

/** Translates any thrown value by its code. Its own `message` is for developers. */
export function getErrorMessage(t: Translate, error: unknown): string {
  if (error instanceof ApiError) {
    return t(`errors.api.${error.code}`);
  }
  if (error instanceof PreviewError) {
    return t(`errors.preview.${error.code}`);
  }
  return t('errors.unknown');
}

/** Validates `value` with one of the contract's input schemas. Returns null when it is valid. */
export function getInputErrorMessage(t: Translate, schema: ZodType, value: unknown): string | null {
  const issue = getInputIssue(schema, value);
  return issue && t(`errors.input.${issue}`, { maxLength: Number(schema.meta()?.maxLength) });
}
