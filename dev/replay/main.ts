import { readFileSync } from 'node:fs';
import { replaySamples } from './replay';
import { parseSamplesFile } from './samplesFile';

async function runReplay(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run --silent replay -- FILE');
  const result = await replaySamples(parseSamplesFile(readFileSync(filePath)));
  console.log(JSON.stringify(result, null, 2));
}

runReplay(process.argv[2]).catch((error: Error) => {
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
});
