declare module '*.tflite' {
  /** Metro's asset id, for expo-asset. */
  const assetModuleId: number;
  export default assetModuleId;
}
