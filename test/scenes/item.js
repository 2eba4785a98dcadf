import {choosePicture, pictureOf, SHOP_PAGE} from '../support/pictures';

const at = (open, more) => ({sample: 'demo', open, ...more});

const whatIf = question => async app => {
  await app.tap(app.t('whatIf.open'));
  await app.choose(app.t(`whatIf.questions.${question}`));
};

async function attachPhoto(app) {
  await app.tap(app.t('common.edit'));
  await choosePicture(app, app.t('photo.add'), await pictureOf(app, SHOP_PAGE));
  await app.tap(app.t('common.save'));
  await app.button(app.t('common.giveUp')).waitFor();
}

export default [
  {name: 'item-photo', address: at('item/shoes'), steps: attachPhoto},
  {
    name: 'item-photo-in-list',
    address: at('item/shoes'),
    async steps(app) {
      await attachPhoto(app);
      await app.tap(app.t('common.back'));
    },
  },
  {name: 'item-cooling', address: at('item/headphones')},
  {name: 'item-bought', address: at('item/reader')},
  {name: 'item-blocked', address: at('item/projector')},
  {
    name: 'item-stale',
    address: at('item/kettle'),
    steps: app => app.waitHours(8 * 24),
  },
  {
    name: 'item-working',
    address: at('item/shoes'),
    async steps(app) {
      for (const card of ['hours', 'savings', 'curve']) {
        await app.tap(
          `${app.t('common.working')}: ${app.t(`cost.${card}.title`)}`,
        );
      }
      await app.tap(app.t('cost.squeeze.others'));
    },
  },
  {
    name: 'item-another-day',
    address: at('item/headphones'),
    async steps(app) {
      await whatIf('day')(app);
      await app.button(app.t('whatIf.later')).click({clickCount: 9});
    },
  },
  {
    name: 'item-instalments',
    address: at('item/headphones'),
    async steps(app) {
      await whatIf('instalments')(app);
      await app.type(app.t('whatIf.instalment'), '299');
      await app.type(app.t('whatIf.months'), '12');
    },
  },
  {
    name: 'item-buy-anyway',
    address: at('item/headphones'),
    steps: app => app.tap(app.t('decisions.buyAnyway')),
  },
  {
    name: 'item-buy',
    address: at('item/shoes'),
    steps: app => app.tap(app.t('common.buy')),
  },
  {
    name: 'item-given-up',
    address: at('item/shoes'),
    steps: app => app.tap(app.t('common.giveUp')),
  },
  {name: 'item-revisit', address: at('revisit/shoes')},
  {name: 'item-regret', address: at('regret/reader')},
  {name: 'item-gone', address: at('revisit/projector')},
];
