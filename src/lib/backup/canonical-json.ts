function collectKeys(value: unknown, keys: Set<string>): Set<string> {
  if (Array.isArray(value)) {
    for (const item of value) collectKeys(item, keys);
  } else if (typeof value === 'object' && value !== null) {
    for (const key in value) {
      keys.add(key);
      collectKeys(value[key as keyof typeof value], keys);
    }
  }
  return keys;
}

/**
 * RFC 8785. Given a list of keys, `JSON.stringify` writes members in that order. That keeps the work native, which
 * without a JIT is several times faster than a library that builds the text in JavaScript.
 */
export function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, [...collectKeys(value, new Set())].sort());
}
