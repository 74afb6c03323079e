import { idSchema } from '@shortroll/contract';
import { z } from 'zod';

export const shareParamsSchema = z.object({ shareId: idSchema });
export const photoParamsSchema = shareParamsSchema.extend({ photoId: idSchema });
