/** Soft hyphen, zero-width space, direction marks and BOM. Joiners stay: Persian and Indic names need them. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SPACING_PATTERN = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** Composes accents, drops invisible characters, and reduces spacing and control characters to one space. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_PATTERN, "").replace(SPACING_PATTERN, " ").trim().normalize("NFC");
}
