import { z } from 'zod';

// PostgreSQL rejects NUL and unpaired surrogates. Tab, LF and CR are the only allowed controls.
const UNSUPPORTED_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

interface TextOptions {
  maxLength: number;
  /** Error shown for blank input. When omitted, blank input is valid. */
  requiredMessage?: string;
  /** Keeps line breaks. Single-line text has each run of whitespace collapsed to one space. */
  multiline?: boolean;
}

/** Schema for user-entered text. Every free-text request field uses it. */
export function createTextSchema({ maxLength, requiredMessage, multiline }: TextOptions) {
  const schema = z
    .string(requiredMessage)
    .trim()
    .overwrite((text) => (multiline ? text : text.replace(/\s+/g, ' ')))
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      (text) => !UNSUPPORTED_CHARACTER.test(text),
      "This has a hidden character that can't be saved. Try typing it again.",
    );
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

/** Formats `count` with a noun: "1 day", "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
