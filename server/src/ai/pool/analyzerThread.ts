// The entry point of a pool thread. Piscina calls the default export for each task.
import { createCloudAnalyzer } from '../engine/cloudAnalyzer';

const analyzer = await createCloudAnalyzer();

export default analyzer.measurePhoto;
