import { formatCount } from '../../common/text.js';
import { readLibraryFile } from '../services/library/libraryFile.js';
import { importAuthorities } from '../services/library/libraryImportService.js';

export const usage = 'FILE...';

export const accepts = (args) => args.length > 0;

const describe = (counts) =>
  Object.entries(counts)
    .map(([outcome, count]) => `${formatCount(count)} ${outcome}`)
    .join(', ');

export async function run(context, paths) {
  let unreadable = 0;
  async function* records() {
    for (const path of paths) {
      console.log(`Reading ${path}`);
      yield* readLibraryFile(path, (fault) => {
        unreadable += 1;
        console.error(fault);
      });
    }
  }
  const counts = await importAuthorities(context, records(), (soFar) =>
    console.log(`So far: ${describe(soFar)}`),
  );
  console.log(`Done: ${describe({ ...counts, unreadable })}.`);
  if (unreadable > 0) process.exitCode = 1;
}
