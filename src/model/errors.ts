/** A refusal whose message is written for the maker and is shown as it is. */
export class UserFacingError extends Error {}

/** Returns `value`, which an invariant guarantees to exist. `description` names it if the invariant is broken. */
export function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) throw new Error(`Missing ${description}`);
  return value;
}
