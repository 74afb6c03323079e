// Expo transpiles only this file; tsx loads the TypeScript module that it imports.
import 'tsx/cjs';

export { baseConfig as default } from '../../app.config';
