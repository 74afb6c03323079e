export * from './colors';
export * from './ForcedDarkTheme';
export * from './layout';
export * from './typography';
export * from './useSystemColorScheme';
export * from './useTheme';
