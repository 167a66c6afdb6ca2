/** Keeps a number with its word ("30 Sep"), and a separator dot off the start of a line. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(/(\d\.?) (?=[a-z])/gi, '$1\u00a0').replace(/ ·/g, '\u00a0·');
}
