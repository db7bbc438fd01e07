// C0 and C1 controls, bidirectional overrides, and line or paragraph separators.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Replaces each character that a terminal would interpret with its \uXXXX escape. */
export function escapeTerminalText(text: string): string {
  return text.replace(
    CONTROL_CHARACTER_PATTERN,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}
