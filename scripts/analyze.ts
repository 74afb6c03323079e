import { parseAnalyzeArguments } from './analyze/analyzeArguments';
import { analyzeDirectory } from './analyze/directoryAnalysis';
import { createEngine } from './analyze/engines';
import { readCommandLine } from './commandLine';

const USAGE = 'npm run --silent analyze -- --engine <device|cloud> <directory>';

const { engineName, directory } = readCommandLine(USAGE, parseAnalyzeArguments);
const records = await analyzeDirectory(await createEngine(engineName), directory);
if (records.length === 0) {
  console.error(`${directory} contains no photo; subdirectories are not searched`);
}
records.forEach((record) => console.log(JSON.stringify(record)));
