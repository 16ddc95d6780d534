const ORDINAL_SUFFIXES = ["th", "st", "nd", "rd"];
/** The letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { œ: "oe", æ: "ae", ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i" };

/** 1 → "1st", 12 → "12th", 23 → "23rd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? "th" : (ORDINAL_SUFFIXES[value % 10] ?? "th")}`;
}

/** (1, "match", "matches") → "1 match". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatMatchCount(matchCount: number): string {
  return formatCount(matchCount, "match", "matches");
}

/** "+3", "0", "−3". */
export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace("-", "−");
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** ["A", "B", "C"] → "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** 1_500_000 → "1.5 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 999_500) return `${Number((byteCount / 1_000_000).toFixed(1))} MB`;
  return `${Math.max(Math.sign(byteCount), Math.round(byteCount / 1_000))} kB`;
}

/** Comparison key that ignores case, accents, ligatures and spacing. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase()
    .replace(/[œæßøłđı]/g, (letter) => BASE_LETTERS[letter]);
}
