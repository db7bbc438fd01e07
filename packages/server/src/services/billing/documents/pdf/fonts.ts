// Inter, parsed once per thread and shared by all of its documents.

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font } from 'fontkit';

const NUMERIC_WORD_PATTERN = /^\d+[\d\s,/:€]*$/;

function loadFont(weightName: string): Font {
  const fontPath = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`
  );
  const font = parseFont(readFileSync(fontPath)) as Font;
  // fontkit keeps the code points with which a glyph was first requested. If one
  // document used "E" only as a part of "É", later ones would lose it as text.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);

  // PDFKit's own `features` option disables its per-word layout cache.
  const layOutText = font.layout.bind(font);
  font.layout = word =>
    layOutText(word, { tnum: NUMERIC_WORD_PATTERN.test(word), calt: false });
  return font;
}

export const FONTS = {
  regular: loadFont('400Regular'),
  bold: loadFont('700Bold'),
};

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const [name, font] of Object.entries(FONTS)) {
    // PDFKit accepts a fontkit font, which its type declarations omit.
    pdf.registerFont(name, font as unknown as Buffer);
  }
}
