const WIDTH = 720;

/** A real PNG of lines of text, each given as [text, size in pixels, colour]. */
export async function pictureOf(app, lines) {
  const dataUrl = await app.page.evaluate(
    async ([rows, width]) => {
      await document.fonts.load('16px Geist-Medium');
      const height = rows.reduce((total, [, size]) => total + size * 1.6, 60);
      const canvas = Object.assign(document.createElement('canvas'), {
        width,
        height,
      });
      const pen = canvas.getContext('2d');
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, width, height);
      let baseline = 10;
      for (const [text, size, colour = 'black'] of rows) {
        baseline += size * 1.6;
        pen.font = `${size}px Geist-Medium`;
        pen.fillStyle = colour;
        pen.fillText(text, 48, baseline - size * 0.2);
      }
      return canvas.toDataURL();
    },
    [lines, WIDTH],
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export const SHOP_PAGE = [
  ['21:40', 26],
  ['Wireless earbuds, 32GB', 44],
  ['Was ¥459', 36, 'dimgray'],
  ['¥299', 110, 'firebrick'],
  ['Save 35%', 36],
];

/** Taps a button that opens the photo library, and chooses this picture there. */
export async function choosePicture(app, button, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (
    await chooser
  ).setFiles({name: 'picture.png', mimeType: 'image/png', buffer});
}
