import * as v from "valibot";

/** Raising this needs a migration in `decodeStoredValue`, and a fixture of the old format. */
const SCHEMA_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ schemaVersion: v.literal(SCHEMA_VERSION), data: v.unknown() }),
);

export function encodeStoredValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns undefined when `text` is corrupt, fails `schema`, or has another schema version. */
export function decodeStoredValue<Data>(
  text: string,
  schema: v.GenericSchema<unknown, Data>,
): Data | undefined {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return undefined;
  const result = v.safeParse(schema, envelope.output.data);
  return result.success ? result.output : undefined;
}
