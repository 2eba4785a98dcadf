export * from './display';
export * from './layout';
export * from './tokenStyles';
export * from './themes';
export * from './tokens';
export * from './useTheme';
