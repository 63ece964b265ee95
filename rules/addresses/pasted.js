// Soft hyphens, zero-width characters and direction marks, which chat apps and PDFs add unseen.
const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const cleanPasted = (input) => input.replace(INVISIBLE, "").trim();
