const SEPARATOR_WIDTH_EM = 0.27;
const DIGIT_WIDTH_EM = 0.8;
const SYMBOL_WIDTH_EM = 1;
const LETTER_WIDTH_EM = 0.5;
const FULL_WIDTH_CHARACTER = /[\u3000-\u9fff\uff00-\uffef]/g;

/**
 * Estimates the width, in em, of `text` in the figure font. Layouts use it to choose a font size
 * before the first paint, and one size for neighbouring figures; `adjustsFontSizeToFit` does neither.
 */
export function estimateFigureWidth(text: string): number {
  return [...text].reduce((width, character) => {
    if (/[\s.,]/.test(character)) return width + SEPARATOR_WIDTH_EM;
    return width + (/[\da-z]/.test(character) ? DIGIT_WIDTH_EM : SYMBOL_WIDTH_EM);
  }, 0);
}

/** Estimates the width, in em, of `text` in the body font. */
export function estimateTextWidth(text: string): number {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTER)?.length ?? 0;
  return (text.length + fullWidthCount) * LETTER_WIDTH_EM;
}
