// Inter, parsed once per thread and shared by all of its documents.

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font, type GlyphRun } from 'fontkit';

const NUMERIC_WORD_PATTERN = /^\d[\d\s,/:€]*$/;
const MAX_CACHED_RUNS = 10_000;
const PRELOADED_WORDS = [
  'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  'abcdefghijklmnopqrstuvwxyzàéè',
  '0123456789,/:€',
];

/**
 * Replaces `font.layout`, which dominates rendering and which PDFKit caches for
 * one document only. Numbers are assembled from tabular digits, which never kern.
 */
function installCachedLayout(font: Font): void {
  const layOutText = font.layout.bind(font);
  const runByText = new Map<string, GlyphRun>();

  function getCachedRun(text: string): GlyphRun {
    if (runByText.size >= MAX_CACHED_RUNS) runByText.clear();
    const run =
      runByText.get(text) ??
      layOutText(text, { tnum: /^\d$/.test(text), calt: false });
    runByText.set(text, run);
    return run;
  }

  font.layout = (word: string) => {
    const parts = NUMERIC_WORD_PATTERN.test(word) ? [...word] : [word];
    const runs = parts.map(getCachedRun);
    return Object.assign(layOutText(''), {
      glyphs: runs.flatMap(run => run.glyphs),
      // Copied, because PDFKit scales the positions in place.
      positions: runs
        .flatMap(run => run.positions)
        .map(position => ({ ...position })),
    });
  };
}

function loadFont(weightName: string): Font {
  const fontPath = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`
  );
  const font = parseFont(readFileSync(fontPath)) as Font;
  installCachedLayout(font);
  // fontkit parses tables and glyphs on first use, which would delay the first PDF.
  for (const word of PRELOADED_WORDS) font.layout(word);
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
