/** Written out, because importing package.json would put all of it in the bundle. */
export const APP_VERSION = '1.0.0';
