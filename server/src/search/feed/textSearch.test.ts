import { listingEndpoints } from '@quadside/core/listings';
import { afterAll, describe, expect, it } from 'vitest';
import { insertBlock } from '../../../../test/support/accounts';
import { createMarket } from '../../../../test/support/search';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
afterAll(server.stop);

// Published oldest first, so each better match has to outrank a newer listing.
const catalogue = await createMarket(server);
await catalogue.publish('Calculus', { courseCode: 'MATH 121' });
await catalogue.publish('Graphing calculator TI-84', { category: 'electronics' });
await catalogue.publish('Vélo électrique', { category: 'bikes' });
await catalogue.publish('Error-Correction Coding', { isbn: '978-0-306-40615-7' });
await catalogue.publish('C++ Primer', { courseCode: 'CISC 124' });
await catalogue.publish('Linear Algebra', { courseCode: 'MATH 124' });
await catalogue.publish('Python Basics', { courseCode: 'CSC108H1' });
await catalogue.publish("Women's parka", { category: 'clothing' });
await catalogue.publish('AA batteries', { category: 'electronics' });
await catalogue.publish('Oak desk', { category: 'furniture', description: 'From Ikea.' });
await catalogue.publish('Desktop tower', { category: 'electronics' });
await catalogue.publish('Reading lamp', { category: 'furniture', description: 'Fits any desk.' });

describe('matching', () => {
  it.each([
    ['velo', 'Vélo électrique'],
    ['VÉLO', 'Vélo électrique'],
    ['ve\u0301lo e\u0301lec', 'Vélo électrique'],
    ['math121', 'Calculus'],
    ['MATH-121', 'Calculus'],
    ['Math 121A', 'Calculus'],
    ['csc 108', 'Python Basics'],
    ['CSC108H1', 'Python Basics'],
    ['calculus textbook', 'Calculus'],
    ['0306406152', 'Error-Correction Coding'],
    ['0-306-40615-2', 'Error-Correction Coding'],
    ['ISBN-13: 978‑0‑306‑40615‑7', 'Error-Correction Coding'],
    ['978-0-306', 'Error-Correction Coding'],
    ['ti84', 'Graphing calculator TI-84'],
    ['c++', 'C++ Primer'],
    ['women’s', "Women's parka"],
    ['lamps', 'Reading lamp'],
    ['battery', 'AA batteries'],
    ['a lamp for reading', 'Reading lamp'],
    ['lin alg', 'Linear Algebra'],
  ])('%s finds only %s, without a correction', async (text, title) => {
    expect(await catalogue.search({ text })).toMatchObject({
      items: [{ title }],
      correctedText: null,
    });
  });

  it('finds every word that starts with a prefix', async () => {
    expect(await catalogue.searchTitles({ text: 'calc' })).toEqual([
      'Graphing calculator TI-84',
      'Calculus',
    ]);
  });

  it.each([
    'MATH 121, CISC 124',
    'math121 cisc-124 hist 999',
    'MATH 121A Differential Calculus\nCISC 124 Introduction to Computing',
  ])('finds the books of every course in %j', async (text) => {
    expect(await catalogue.searchTitles({ text })).toEqual(['C++ Primer', 'Calculus']);
  });

  it('applies one subject to a list of course numbers', async () => {
    expect(await catalogue.searchTitles({ text: 'math 121/124' })).toEqual([
      'Linear Algebra',
      'Calculus',
    ]);
  });

  it.each([
    'c++',
    '50%',
    '"',
    'a & !b',
    'the',
    "'",
    '\\',
    ':*',
    '(<->)',
    '📚',
    'ŉ ʼ',
    'x'.repeat(300),
  ])('answers %s with a page', async (text) => {
    expect(await catalogue.search({ text })).toMatchObject({ items: expect.any(Array) });
  });

  it('refuses a NUL character at the text field', async () => {
    await expect(catalogue.search({ text: 'desk\0' })).rejects.toMatchObject({
      status: 400,
      fields: { text: expect.stringContaining('hidden character') },
    });
  });
});

describe('ranking', () => {
  it('puts a whole title word first, then a title prefix, then the description', async () => {
    expect(await catalogue.searchTitles({ text: 'desk' })).toEqual([
      'Oak desk',
      'Desktop tower',
      'Reading lamp',
    ]);
  });

  it('ignores relevance when sorting by newest', async () => {
    expect(await catalogue.searchTitles({ text: 'desk', sort: 'newest' })).toEqual([
      'Reading lamp',
      'Desktop tower',
      'Oak desk',
    ]);
  });
});

describe('typos', () => {
  it.each([
    ['calculas', 'calculus', 'Calculus'],
    ['calculater', 'calculator', 'Graphing calculator TI-84'],
    ['kalculus', 'calculus', 'Calculus'],
    ['dsek', 'desk', 'Oak desk'],
    ['algib', 'algebra', 'Linear Algebra'],
    ['vélo électrque', 'vélo electrique', 'Vélo électrique'],
    ['Ikea dessk', 'ikea desk', 'Oak desk'],
  ])('corrects %s to %s, with %s first', async (text, correctedText, title) => {
    const page = await catalogue.search({ text });
    expect([page.correctedText, page.items[0].title]).toEqual([correctedText, title]);
  });

  it('leaves a real word alone when a filter is what excludes its listings', async () => {
    const market = await createMarket(server);
    await market.publish('Lamp', { unitPriceCents: 5000 });
    await market.publish('Camp stove', { unitPriceCents: 500 });
    expect(await market.searchTitles({ text: 'lamp', maxPriceCents: 1000 })).toEqual([]);
  });

  it('skips a nearer word whose listing is no longer published', async () => {
    const market = await createMarket(server);
    const { id } = await market.publish('Calculas');
    await market.seller.call(listingEndpoints.unpublishListing, { params: { id } });
    await market.publish('Calculus');
    expect(await market.searchTitles({ text: 'calculas' })).toEqual(['Calculus']);
  });

  const HIDDEN_SOURCES = {
    'a draft': (market) => market.publish('Theremin', { isDraft: true }),
    'another campus': async () => (await createMarket(server)).publish('Theremin'),
    'a blocked member': async (market) => {
      await market.publish('Theremin');
      await insertBlock(server.context, market.seller, market.buyer);
    },
  };

  it.each(Object.keys(HIDDEN_SOURCES))('reveals no word from %s', async (source) => {
    const market = await createMarket(server);
    await HIDDEN_SOURCES[source](market);
    expect(await market.search({ text: 'theramin' })).toMatchObject({
      items: [],
      correctedText: null,
    });
  });
});
