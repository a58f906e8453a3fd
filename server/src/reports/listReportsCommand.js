import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseIntegerOption, runDatabaseCommand } from '../runCommand.js';
import { countReports, listNewestReports } from './reportQueries.js';

/** Returns the description of the image that is printed with its report. */
async function exportImage(reportId, imageBytes, imageDirectory) {
  if (!imageBytes) {
    return 'none';
  }
  if (!imageDirectory) {
    return 'attached; save it with --image-directory';
  }
  const imagePath = path.resolve(imageDirectory, `report-${reportId}.jpg`);
  await mkdir(imageDirectory, { recursive: true });
  await writeFile(imagePath, imageBytes);
  return imagePath;
}

await runDatabaseCommand(async database => {
  const { values: options } = parseArgs({
    options: {
      limit: { type: 'string', default: '50' },
      'image-directory': { type: 'string' },
    },
  });
  const limit = parseIntegerOption('limit', options.limit, {
    min: 1,
    max: 10_000,
  });
  const reports = await listNewestReports(database, limit);
  for (const { imageBytes, ...report } of reports) {
    const image = await exportImage(
      report.id,
      imageBytes,
      options['image-directory'],
    );
    // Anyone can send a report, and console.dir escapes terminal control characters.
    console.dir({ ...report, image }, { depth: null });
  }
  console.log(
    `${reports.length} of ${await countReports(database)} reports, newest first.`,
  );
});
