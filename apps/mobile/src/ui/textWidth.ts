/** The serif font's average advance width in a name, as a fraction of its font size. */
const LETTER_WIDTH_EM = 0.56;

/** The width below which `text`, in the serif font, would break inside a word. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  const letterCount = Math.max(...text.split(/[\s,-]/).map((word) => word.length));
  return letterCount * fontSize * LETTER_WIDTH_EM;
}
