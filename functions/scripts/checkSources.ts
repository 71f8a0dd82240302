import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { parseBcvPage, type BcvRates } from '../src/rates/parseBcvPage';
import { parseP2pSearches } from '../src/rates/parseP2pSearches';
import { resolveArgumentPath, runCommand } from './commandLine';

type Expectations = {
  bcvPages?: ({ file: string } & BcvRates)[];
  p2pSearches?: { buyFile: string; sellFile: string; valueBs: number }[];
};

const USAGE = 'Usage: npm run check:sources -- DIRECTORY';

/** Runs the rate parsers on the saved responses that DIRECTORY/expected.json lists. */
function checkSources(): void {
  const [directory] = parseArgs({ allowPositionals: true }).positionals;
  if (directory === undefined) {
    throw new Error(USAGE);
  }
  const readText = (file: string): string =>
    readFileSync(path.join(resolveArgumentPath(directory), file), 'utf8');
  const { bcvPages = [], p2pSearches = [] }: Expectations = JSON.parse(
    readText('expected.json'),
  );
  const results = [
    ...bcvPages.map(({ file, ...expected }) =>
      checkCapture(file, expected, () => parseBcvPage(readText(file))),
    ),
    ...p2pSearches.map(({ buyFile, sellFile, valueBs }) =>
      checkCapture(`${buyFile} + ${sellFile}`, valueBs, () =>
        parseP2pSearches(readText(buyFile), readText(sellFile)),
      ),
    ),
  ];
  if (results.length === 0) {
    throw new Error('expected.json has no bcvPages and no p2pSearches.');
  }
  const failureCount = results.filter(hasPassed => !hasPassed).length;
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${results.length} checks failed.`);
  }
}

function checkCapture(
  label: string,
  expected: unknown,
  parseCapture: () => unknown,
): boolean {
  try {
    const actual = parseCapture();
    if (!isDeepStrictEqual(actual, expected)) {
      throw new Error(
        `expected ${JSON.stringify(expected)}, parsed ${JSON.stringify(actual)}`,
      );
    }
    console.log(`PASS ${label}: ${JSON.stringify(actual)}`);
    return true;
  } catch (error) {
    console.log(`FAIL ${label}: ${(error as Error).message}`);
    return false;
  }
}

runCommand(checkSources);
