/** A header's second line for something that is being read. It is blank, but keeps its height, until then. */
export function subtitleOf<Data>(
  { data, isError }: { data: Data | undefined; isError: boolean },
  describe: (data: Data) => string,
): string {
  if (isError) {
    return 'Not loaded';
  }
  return data === undefined ? '\u00a0' : describe(data);
}
