import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CASES_DIRECTORY = path.join(__dirname, '../cases');

export const CASE_NAMES = readdirSync(CASES_DIRECTORY).map((name) => path.parse(name).name);

export function readCase(caseName) {
  return JSON.parse(readFileSync(path.join(CASES_DIRECTORY, `${caseName}.json`), 'utf8'));
}
