import {choosePicture, pictureOf, SHOP_PAGE} from '../support/pictures';

const address = {sample: 'demo', open: 'add'};

async function scan(app, lines, outcome) {
  await choosePicture(
    app,
    app.t('photo.readPrice'),
    await pictureOf(app, lines),
  );
  await app.text(outcome).waitFor({timeout: 90_000});
}

export default [
  {name: 'itemForm-new', address: {...address, sample: 'empty'}},
  {
    name: 'itemForm-filled',
    address,
    async steps(app) {
      await app.type(app.t('itemForm.price'), '3299');
      await app.type(app.t('itemForm.name'), 'Headphones');
      await app
        .control('radiogroup', app.t('itemForm.category'))
        .getByRole('radio')
        .first()
        .click();
      await app.choose(app.t('common.stars', {count: 5}));
      await app.choose(app.t('common.sources.livestream'));
    },
  },
  {
    name: 'itemForm-largest',
    address,
    async steps(app) {
      await app.type(app.t('itemForm.price'), '9999999.99');
      await choosePicture(
        app,
        app.t('photo.add'),
        await pictureOf(app, SHOP_PAGE),
      );
    },
  },
  {
    name: 'itemForm-refused',
    address: {...address, photos: 'denied'},
    async steps(app) {
      await app.tap(app.t('photo.readPrice'));
      await app.type(app.t('itemForm.price'), '12.3456');
      await app.tap(app.t('common.save'));
    },
  },
  {
    name: 'itemForm-edit',
    address: {...address, open: 'item/headphones'},
    steps: app => app.tap(app.t('common.edit')),
  },
  {
    name: 'itemForm-decided',
    address: {...address, open: 'item/projector'},
    steps: app => app.tap(app.t('common.edit')),
  },
  {
    name: 'itemForm-photoPrices',
    address,
    steps: app => scan(app, SHOP_PAGE, app.t('photo.keep')),
  },
  {
    name: 'itemForm-noPrice',
    address,
    steps: app => scan(app, [['Sold out', 120]], app.t('photo.noPrice')),
  },
];
