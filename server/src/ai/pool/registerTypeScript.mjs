// On Node 20, `--import tsx` registers the TypeScript loader in the main thread only.
import { register } from 'tsx/esm/api';

register();
