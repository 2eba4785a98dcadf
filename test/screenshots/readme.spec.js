import {test} from '../support/browser';
import {reach, scenes} from '../support/scenes';

const FRAME =
  'width: 390px; margin: 14px; border-radius: 28px; box-shadow: 0 6px 20px #11182733';

test('the README’s picture', async ({app, page}) => {
  const pictures = [];
  async function shoot(name, prepare) {
    const {address} = scenes.find(scene => scene.name === name);
    await reach(app, {address, steps: prepare});
    pictures.push((await page.screenshot()).toString('base64'));
  }

  await shoot('wishList-full');
  await shoot('item-cooling');
  await shoot('item-revisit');
  await page.emulateMedia({colorScheme: 'dark'});
  await shoot('settings-free', async () => {
    await app.tap('Language');
    await app.choose('简体中文');
    await app.follow('report');
  });

  await page.setViewportSize({width: 1700, height: 900});
  await page.goto('about:blank');
  const images = pictures.map(
    picture => `<img style="${FRAME}" src="data:image/png;base64,${picture}">`,
  );
  await page.setContent(
    `<body style="display: flex; margin: 14px; background: #E8EAF3">${images.join('')}`,
  );
  await page.screenshot({path: 'docs/screens.png'});
});
