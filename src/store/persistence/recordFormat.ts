import { z } from 'zod';

/** Raise it when a schema changes incompatibly, and migrate older records in `decodeRecord`. */
const FORMAT_VERSION = 1;

export const RECORD_KEYS = {
  account: 'lunchward/account',
  draw: 'lunchward/draw',
  filters: 'lunchward/filters',
  rejections: 'lunchward/rejections',
  settings: 'lunchward/settings',
};

/** Each visit is its own record: Android cannot read a value over 2 MB. */
export const VISIT_KEY_PREFIX = 'lunchward/visit/';

export function getVisitKey({ id }: { id: string }): string {
  return VISIT_KEY_PREFIX + id;
}

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined if `text` is corrupt or has another format version. */
export function decodeRecord<Data>(
  text: string,
  schema: z.ZodType<Data>,
): Data | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}
