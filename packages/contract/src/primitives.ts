import { z } from 'zod';

/** A UUID, in lower case after parsing. */
export const idSchema = z.guid().toLowerCase();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int();

export const indexSchema = z.int32().min(0);

/** The first round is 1. */
export const roundNumberSchema = z.int32().min(1);

/** A random value, such as a UUID, from which the server derives a phone's token. */
export const phoneSecretSchema = z.string().regex(/^[!-~]{22,200}$/);
