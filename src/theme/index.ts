export * from './colors';
export * from './ForcedDarkTheme';
export * from './layout';
export * from './SystemBars';
export * from './typography';
export * from './useSystemColorScheme';
export * from './useTheme';
