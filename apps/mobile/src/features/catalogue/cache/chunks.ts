/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays within 500 KB. */
const MAX_CHUNK_LENGTH = 166_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 form, and storage would replace it.
    if ((text.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
