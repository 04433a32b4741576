// A line, or a long line's run of whole sentences, or failing that of whole words.
const BLOCK = /\S(?:.{0,1200}$|.{200,1200}[a-z]{3}[.;:]["”]?(?=\s)|.{200,1200}(?=\s)|.{0,1200})/gmu;

/** A text as blocks that are quick to draw, each `{start, end}`. */
export const textBlocks = (text) =>
  Array.from(text.matchAll(BLOCK), ({ 0: block, index }) => ({
    start: index,
    end: index + block.length,
  }));
