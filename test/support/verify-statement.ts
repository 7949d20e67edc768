const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'];
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

function filterByTriggers(rows, ...names) {
  return rows.filter((row) => names.every((name) => !name || row.names.includes(name)));
}

function countBucket(rows, bucket) {
  return rows.filter((row) => [DAY_PARTS[row.dayPart], WEEKDAYS[row.weekday - 1]].includes(bucket))
    .length;
}

/** Asserts that each named bucket has `count` of `total` rows and that every other has fewer. */
function verifyLeaders(allRows, { trigger, bucket, secondBucket, count, total }) {
  const rows = filterByTriggers(allRows, trigger);
  const leaders = [bucket, secondBucket].filter(Boolean).map((name) => name.toLowerCase());
  const buckets = DAY_PARTS.includes(leaders[0]) ? DAY_PARTS : WEEKDAYS;

  expect(rows).toHaveLength(Number(total));
  expect(buckets.filter((name) => countBucket(rows, name) >= Number(count))).toEqual(leaders);
  for (const leader of leaders) expect(countBucket(rows, leader)).toBe(Number(count));
}

function verifyMajority(rows, claim) {
  verifyLeaders(rows, claim);
  expect(claim.count * 2).toBeGreaterThan(Number(claim.total));
}

function verifyTriggerCount(rows, { trigger, secondTrigger, count, total = rows.length }) {
  expect(filterByTriggers(rows, trigger, secondTrigger)).toHaveLength(Number(count));
  expect(rows).toHaveLength(Number(total));
}

const SUBJECT = String.raw`episodes(?: with (?<trigger>\S+))?`;
const BUCKET = String.raw`(?:at|in the|on a) (?<bucket>\w+)`;
const FRACTION = String.raw`(?<count>\d+) of (?<total>\d+)`;

export const STATEMENT_FORMS = [
  [String.raw`Most ${SUBJECT} in this range were ${BUCKET} \(${FRACTION}\)`, verifyMajority],
  [String.raw`More ${SUBJECT} were ${BUCKET} than .+ \(${FRACTION}\)`, verifyLeaders],
  [
    String.raw`(?<bucket>\w+) and (?<secondBucket>\w+) each had ${FRACTION} ${SUBJECT}`,
    verifyLeaders,
  ],
  [String.raw`${FRACTION} ${SUBJECT} were ${BUCKET}`, verifyMajority],
  [String.raw`(?<trigger>\S+) was on ${FRACTION} episodes`, verifyTriggerCount],
  [
    String.raw`(?<trigger>\S+) and (?<secondTrigger>\S+) were together on (?<count>\d+) episodes`,
    verifyTriggerCount,
  ],
].map(([source, verify]) => ({ pattern: new RegExp(`^${source}\\.$`), verify }));

/** Parses `statement`, asserts its claim against the reference `rows`, and returns its form. */
export function verifyStatement(statement, rows) {
  const form = STATEMENT_FORMS.find(({ pattern }) => pattern.test(statement));
  if (!form) throw new Error(`No form matches the statement "${statement}".`);
  form.verify(rows, statement.match(form.pattern).groups);
  return form;
}
