import { findTriggerNameError } from '@/features/journal/trigger-names';

import { buildTrigger, buildTriggers } from '../support/builders';

const work = buildTrigger('Work');
const triggers = [work, buildTrigger('Caf\u00e9'), buildTrigger('Exams', { archived: true })];

test.each([
  [' work ', '“Work” already exists.'],
  ['CAFE\u0301', '“Caf\u00e9” already exists.'],
  ['exams', '“Exams” already exists and is archived.'],
  ['   ', 'Enter a name.'],
  ['x'.repeat(31), 'A name can be up to 30 characters.'],
  ['a;b', "A name can't contain a semicolon (;)."],
  ['😰'.repeat(30), null],
])('the new name %j has the error %j', (name, expected) => {
  expect(findTriggerNameError(name, triggers)).toBe(expected);
});

test("allows a rename that changes only the name's case", () => {
  expect(findTriggerNameError('WORK', triggers, work.id)).toBeNull();
});

test('refuses a 101st trigger', () => {
  expect(findTriggerNameError('Another', buildTriggers(100))).toContain('up to 100 triggers');
});

test('allows a rename when there are 100 triggers', () => {
  const fullList = buildTriggers(100);

  expect(findTriggerNameError('Another', fullList, fullList[0].id)).toBeNull();
});
