import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from '../support/browser';
import {reach, scenes} from '../support/scenes';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function smallTargets() {
  const controls = document.querySelectorAll(
    ':is(button, input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]):not([aria-hidden="true"] *)',
  );
  return [...controls]
    .filter(
      control =>
        control.checkVisibility({visibilityProperty: true}) &&
        Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map(control => control.ariaLabel);
}

for (const scene of scenes) {
  test(`${scene.name} is accessible in both themes`, async ({app, page}) => {
    await reach(app, scene);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});
      await page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() => setTimeout(resolve, 100)),
          ),
      );
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .withTags(WCAG_22_AA)
        .analyze();
      expect(
        violations.flatMap(({id, nodes}) =>
          nodes.map(
            node => `${colorScheme} ${id}: ${node.failureSummary} ${node.html}`,
          ),
        ),
      ).toEqual([]);
    }
    expect(await page.evaluate(smallTargets)).toEqual([]);
  });
}
