/** Text with its size in UTF-8. */
export type Sized = { text: string; bytes: number };

export const sized = (text: string): Sized => ({ text, bytes: new TextEncoder().encode(text).length });

/** The lower-case words of a text, without accents or punctuation. */
export const plainWords = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? [];
