/**
 * A `Value` that PostgreSQL has already serialised, as a string or as UTF-8 bytes. For a long list,
 * this spares the process from parsing the rows and serialising them again.
 */
export class JsonText<Value> {
  /** Exists only for the type checker, which compares it with the route's response schema. */
  declare readonly valueType?: Value;

  constructor(readonly text: string | Buffer) {}
}

/** A response body in which any top-level field may be `JsonText`. */
export type JsonBody<Body> = {
  [Key in keyof Body]: Body[Key] | JsonText<Body[Key]>;
};

/** Serialises `body` like `JSON.stringify`, but inserts each top-level `JsonText` unchanged. */
export function serializeJsonBody(body: object): Buffer {
  if (!Object.values(body).some(value => value instanceof JsonText)) {
    return Buffer.from(JSON.stringify(body));
  }
  const fieldParts = Object.entries(body)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value], index) => [
      `${index === 0 ? '' : ','}${JSON.stringify(key)}:`,
      value instanceof JsonText ? value.text : JSON.stringify(value),
    ]);
  return Buffer.concat(
    ['{', ...fieldParts, '}'].map(part =>
      typeof part === 'string' ? Buffer.from(part) : part,
    ),
  );
}
