import "@kayahr/text-encoding/encodings/utf-8";
import "@kayahr/text-encoding/encodings/windows-1252";

import { TextDecoder, TextEncoder } from "@kayahr/text-encoding/no-encodings";
import isUtf8 from "isutf8";

import { DomainError, MAX_ROSTER_BYTES } from "../common";

/** Control characters (workbooks, images, UTF-16), or the signature of a PDF, RTF, XML, HTML or JSON file. */
const NON_TEXT_PATTERN =
  /[\u0000-\u0008\u000e-\u0019]|^\s*(?:%PDF-|\{\\rtf|<\?xml|<!doctype|<html|<table|(?:\[\s*)?\{\s*")/i;

export function assertRosterSize(byteCount: number): void {
  if (byteCount <= MAX_ROSTER_BYTES) return;
  throw new DomainError(
    "rosterTooLarge",
    { byteCount },
    `byteCount ${byteCount} exceeds the limit ${MAX_ROSTER_BYTES}`
  );
}

/** Returns the text of `input`, without a BOM and with "\n" line endings. */
export function decodeRoster(input: Uint8Array | string): string {
  // A string has at least one byte per code unit, so this bounds the cost of encoding it.
  assertRosterSize(input.length);
  if (typeof input === "string") assertRosterSize(new TextEncoder().encode(input).length);

  const text =
    typeof input === "string"
      ? input
      : new TextDecoder(isUtf8(input) ? "utf-8" : "windows-1252").decode(input);
  const characterIndex = text.search(NON_TEXT_PATTERN);
  if (characterIndex >= 0) {
    throw new DomainError(
      "rosterNotText",
      { characterIndex },
      `input is not delimited text at characterIndex ${characterIndex}`
    );
  }
  return text.replace(/^\ufeff+/, "").replace(/\r\r?\n|[\r\v\u2028\u2029]/g, "\n");
}
