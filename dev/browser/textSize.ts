import {Dimensions} from 'react-native';

const SCALED = ['fontSize', 'lineHeight'] as const;

function scaleStyleSheet(scale: number) {
  const {sheet} = document.querySelector<HTMLStyleElement>(
    '#react-native-stylesheet',
  )!;
  for (const rule of sheet!.cssRules) {
    for (const property of SCALED) {
      if (
        rule instanceof CSSStyleRule &&
        rule.style[property].endsWith('px') &&
        !rule.style.font
      ) {
        rule.style[property] =
          `calc(${rule.style[property]} * min(${scale}, var(--most-text-scale, ${scale})))`;
      }
    }
  }
}

/**
 * A browser has no system text size. This reports one to the app, and scales the sizes in its
 * style sheet. Inline sizes, those of icons and fitted figures, do not scale on a phone either.
 */
export function applyTextSize(scale: number) {
  const report = () => {
    Dimensions.get('window').fontScale = scale;
  };
  report();
  Dimensions.addEventListener('change', report);
  // A themed style joins the sheet when it is first drawn.
  new MutationObserver(() => scaleStyleSheet(scale)).observe(document.body, {
    subtree: true,
    childList: true,
  });
}
