import {createContext, useContext} from 'react';
import {COLUMN_WIDTH, fonts, MAX_FONT_SCALE, space} from './tokens';

const LARGE_TEXT_ABOVE = 1.3;
const NARROW_BELOW = 360;
const MAX_GRAPHIC_SCALE = 1.5;

/** How much room the window and the system's text size leave. */
export function displayOf(width: number, fontScale: number) {
  const largeText = fontScale > LARGE_TEXT_ABOVE;
  return {
    /** Between the page margins. */
    pageWidth: Math.min(width, COLUMN_WIDTH) - 2 * space.page,
    textScale: Math.min(fontScale, MAX_FONT_SCALE),
    /** For icons and the text inside charts. */
    graphicScale: Math.min(fontScale, MAX_GRAPHIC_SCALE),
    largeText,
    /** What usually shares a line needs a line each. */
    cramped: largeText || width < NARROW_BELOW,
  };
}

export const DisplayContext = createContext(displayOf(COLUMN_WIDTH, 1));

export const useDisplay = () => useContext(DisplayContext);

/** SVG text does not follow the system's text size by itself. */
export const useChartText = () => ({
  fontFamily: fonts.regular,
  fontSize: 11 * useDisplay().graphicScale,
});
