/** Returns one message for each permission that is in only one of the two lists. */
export function comparePermissions(
  platform: string,
  actual: readonly string[],
  expected: readonly string[],
): string[] {
  const unexpected = [...new Set(actual)].filter((name) => !expected.includes(name));
  const missing = expected.filter((name) => !actual.includes(name));
  return [
    ...unexpected.map((name) => `${platform}: unexpected permission ${name}`),
    ...missing.map((name) => `${platform}: missing permission ${name}`),
  ];
}
