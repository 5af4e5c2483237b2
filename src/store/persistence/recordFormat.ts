import { z } from 'zod';

export interface RecordFormat<Data> {
  schema: z.ZodType<Data>;
  /** The first converts version 1 to 2, and so on. Their count determines the current version. */
  migrations: ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

function getVersion({ migrations }: RecordFormat<unknown>): number {
  return migrations.length + 1;
}

export function encodeRecord<Data>(
  format: RecordFormat<Data>,
  data: Data,
): string {
  return JSON.stringify({ version: getVersion(format), data });
}

/** Throws if `text` is corrupt or has a newer version than `format`. */
export function decodeRecord<Data>(
  format: RecordFormat<Data>,
  text: string,
): Data {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > getVersion(format)) {
    throw new RangeError(`Record version ${version} is not supported`);
  }
  return format.schema.parse(
    format.migrations
      .slice(version - 1)
      .reduce((migratedData, migrate) => migrate(migratedData), data),
  );
}
