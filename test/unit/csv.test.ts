import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { buildCsv } from '@/features/export/csv';
import { buildTimeline } from '@/features/journal/timeline';

import { arbitraryText } from '../support/arbitraries';
import { buildEpisode, buildTrigger } from '../support/builders';

const FORMULA_PREFIXES = [...'=+-@＝＋－＠\t\r\n'];

function exportAndParse(episodes, triggers = []) {
  const bytes = Buffer.from(buildCsv(buildTimeline(episodes), triggers, true));
  return parse(bytes, { bom: true, columns: true, record_delimiter: '\r\n' });
}

test('a strict parser reads back any note and trigger name', () => {
  const toExpectedCell = (text) => (FORMULA_PREFIXES.includes(text[0]) ? `'${text}` : text);

  fc.assert(
    fc.property(arbitraryText, arbitraryText, (notes, name) => {
      const trigger = buildTrigger(name);

      const rows = exportAndParse([buildEpisode({ notes, triggerIds: [trigger.id] })], [trigger]);

      expect(rows).toMatchObject([
        { notes: toExpectedCell(notes), triggers: toExpectedCell(name) },
      ]);
    }),
    { numRuns: 500 },
  );
});

test.each(FORMULA_PREFIXES)('prefixes a note that starts with %j with an apostrophe', (prefix) => {
  const [row] = exportAndParse([buildEpisode({ notes: `${prefix}1` })]);

  expect(row.notes).toBe(`'${prefix}1`);
});

test('orders episodes at one instant by createdAt and then by id', () => {
  const rows = exportAndParse([
    buildEpisode({ id: 'a', createdAt: '2027-06-30T09:00:00Z', notes: 'third' }),
    buildEpisode({ id: 'c', createdAt: '2027-06-30T08:00:00Z', notes: 'second' }),
    buildEpisode({ id: 'b', createdAt: '2027-06-30T10:00:00+02:00', notes: 'first' }),
  ]);

  expect(rows.map((row) => row.notes)).toEqual(['first', 'second', 'third']);
});
