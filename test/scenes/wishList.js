import {entry, scrollTo, swipeOpen} from '../support/wishList';

const search = query => async app => {
  await app.tap(app.t('wishList.search.label'));
  await app.type(app.t('wishList.search.label'), query);
};

export default [
  {name: 'wishList-full', address: {sample: 'demo'}},
  {name: 'wishList-empty', address: {sample: 'empty'}},
  {name: 'wishList-found', address: {sample: '200'}, steps: search('12')},
  {
    name: 'wishList-nothing-found',
    address: {sample: 'demo'},
    steps: search('zeppelin'),
  },
  {
    name: 'wishList-sort',
    address: {sample: 'demo'},
    steps: app => app.tap(app.t('wishList.sort.label')),
  },
  {
    name: 'wishList-notifications-denied',
    address: {sample: 'demo', notifications: 'denied'},
  },
  {
    name: 'wishList-needs',
    address: {sample: 'demo'},
    async steps(app) {
      await app.waitHours(30 * 24);
      await app.tap(app.t('wishList.needs.more', {number: 3}));
    },
  },
  {
    name: 'wishList-swiped',
    slidesOffScreen: true,
    address: {sample: 'demo'},
    steps: app => swipeOpen(entry(app, 'shoes')),
  },
  {
    name: 'wishList-earlier-months',
    address: {sample: 'demo'},
    async steps(app) {
      await (await scrollTo(app, 'month:2026-12')).click();
      await app.page.mouse.wheel(0, 300);
    },
  },
];
