import { describe, expect, it } from 'vitest';
import { createTextSchema } from './text';

const titleSchema = createTextSchema({ maxLength: 80, requiredMessage: 'Add a title.' });

describe('createTextSchema', () => {
  it('keeps markup, quotes and emoji unchanged', () => {
    expect(titleSchema.parse('<b>"Desk"</b> 👩‍🔬')).toBe('<b>"Desk"</b> 👩‍🔬');
  });

  it('collapses line breaks in single-line text', () => {
    expect(titleSchema.parse(' Desk\r\nlamp ')).toBe('Desk lamp');
  });

  it('keeps line breaks in multiline text', () => {
    expect(createTextSchema({ maxLength: 80, multiline: true }).parse('a\nb')).toBe('a\nb');
  });

  it.each(['a\u0000b', 'a\ud800b'])('rejects %j, which PostgreSQL cannot store', (text) => {
    expect(titleSchema.safeParse(text).error.issues[0].message).toMatch(/hidden character/);
  });

  it('reports requiredMessage for blank input', () => {
    expect(titleSchema.safeParse('  ').error.issues[0].message).toBe('Add a title.');
  });
});
