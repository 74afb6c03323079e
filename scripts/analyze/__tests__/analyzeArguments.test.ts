import { describe, expect, it } from 'vitest';

import { parseAnalyzeArguments } from '../analyzeArguments';

const DIRECTORY = import.meta.dirname;

describe('parseAnalyzeArguments', () => {
  it('returns the engine name and the directory', () => {
    expect(parseAnalyzeArguments(['--engine', 'cloud', DIRECTORY])).toEqual({
      engineName: 'cloud',
      directory: DIRECTORY,
    });
  });

  it.each([
    ['--engine must be device or cloud, received no value', [DIRECTORY]],
    ['--engine must be device or cloud, received gpu', ['--engine', 'gpu', DIRECTORY]],
    ['Expected 1 directory argument, received 0', ['--engine', 'device']],
    ['is not a directory', ['--engine', 'device', import.meta.filename]],
    ["Unknown option '--fast'", ['--fast', '--engine', 'device', DIRECTORY]],
  ])('throws "%s"', (message, args) => {
    expect(() => parseAnalyzeArguments(args)).toThrow(message);
  });
});
