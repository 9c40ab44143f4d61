import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Decodes UTF-8, UTF-16 with a byte order mark, or the Windows-1252 of Excel's plain CSV. */
export function decodeText(bytes: Uint8Array): string {
  const markedEncoding = getBOMEncoding(bytes);
  try {
    return new TextDecoder(markedEncoding ?? 'utf-8', {
      fatal: !markedEncoding,
    }).decode(bytes);
  } catch {
    return new TextDecoder('windows-1252').decode(bytes);
  }
}
