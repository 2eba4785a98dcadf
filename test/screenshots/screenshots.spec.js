import {expect, test} from '../support/browser';
import {reach, scenes} from '../support/scenes';

const LOOKS = {
  light390: {viewport: {width: 390, height: 844}},
  darkZh430: {
    viewport: {width: 430, height: 932},
    colorScheme: 'dark',
    locale: 'zh-CN',
  },
  long320: {viewport: {width: 320, height: 640}, longNames: true},
  longZh390: {
    viewport: {width: 390, height: 844},
    locale: 'zh-CN',
    longNames: true,
  },
  text200: {viewport: {width: 390, height: 844}, address: {text: 200}},
  darkTablet: {viewport: {width: 820, height: 1180}, colorScheme: 'dark'},
};

const TALLEST = 7000;

function hiddenHeight() {
  const scrollers = [
    ...document.querySelectorAll(
      'div:not([aria-hidden="true"], [aria-hidden="true"] *)',
    ),
  ].filter(element => getComputedStyle(element).overflowY === 'auto');
  return Math.max(
    0,
    ...scrollers.map(element => element.scrollHeight - element.clientHeight),
  );
}

/** Text that runs off the screen or out of its box. A name may end in an ellipsis; a figure may not. */
function clippedText() {
  return [
    ...document.querySelectorAll(
      '[dir=auto]:not([aria-hidden="true"], [aria-hidden="true"] *, input, textarea)',
    ),
  ]
    .filter(text => text.checkVisibility({visibilityProperty: true}))
    .filter(text => {
      const {left, right} = text.getBoundingClientRect();
      const {webkitLineClamp, textOverflow} = getComputedStyle(text);
      const clamped =
        webkitLineClamp !== 'none' ||
        (textOverflow === 'ellipsis' && !/\d/.test(text.textContent));
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        (!clamped && text.scrollWidth > text.clientWidth + 1)
      );
    })
    .map(text => text.textContent);
}

function clippedChartText() {
  return [...document.querySelectorAll('.phone svg text')]
    .filter(text => {
      const [inner, outer] = [text, text.ownerSVGElement].map(element =>
        element.getBoundingClientRect(),
      );
      return inner.left < outer.left - 1 || inner.right > outer.right + 1;
    })
    .map(text => text.textContent);
}

for (const [look, {longNames, address, ...options}] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use(options);
    for (const scene of scenes) {
      test(scene.name, async ({app, page}) => {
        await reach(
          app,
          scene,
          longNames && scene.address?.sample === 'demo'
            ? {sample: 'extreme'}
            : address,
        );
        const {width, height} = options.viewport;
        await page.setViewportSize({
          width,
          height: Math.min(
            TALLEST,
            height + (await page.evaluate(hiddenHeight)),
          ),
        });
        await page.waitForTimeout(300);
        await page.screenshot({
          path: `build/screenshots/${scene.name}.${look}.png`,
        });
        expect(await page.evaluate(clippedChartText)).toEqual([]);
        if (!scene.slidesOffScreen) {
          expect(await page.evaluate(clippedText)).toEqual([]);
        }
      });
    }
  });
}
