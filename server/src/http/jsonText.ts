/**
 * A `Value` that PostgreSQL has already serialised. For a long list, this spares the process
 * from parsing the rows and serialising them again.
 */
export class JsonText<Value> {
  /** Exists only for the type checker, which compares it with the route's response schema. */
  declare readonly valueType?: Value;

  constructor(readonly text: string) {}
}

/** A response body in which any top-level field may be `JsonText`. */
export type JsonBody<Body> = {
  [Key in keyof Body]: Body[Key] | JsonText<Body[Key]>;
};

/** Serialises `body` like `JSON.stringify`, but inserts each top-level `JsonText` unchanged. */
export function serializeJsonBody(body: object): string {
  if (!Object.values(body).some(value => value instanceof JsonText)) {
    return JSON.stringify(body);
  }
  const fields = Object.entries(body)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      const text =
        value instanceof JsonText ? value.text : JSON.stringify(value);
      return `${JSON.stringify(key)}:${text}`;
    });
  return `{${fields.join(',')}}`;
}
