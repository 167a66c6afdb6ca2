/** The header does not scroll, so its text grows less than the list's and leaves room for it. */
export const MAX_HEADER_FONT_SCALE = 1.35;
