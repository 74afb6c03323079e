export async function writeSamplePhoto(_photo: never, _outputDirectory: string): Promise<void> {}
