import type * as en from '../en';

export const paywall: typeof en.paywall = {
  title: 'Afterwant Pro',
  pitch: {
    title: '大决定，先推演一遍',
    message: '年终奖、大促、换机、搬家、养车，用你自己的数字算清楚。',
  },
  member: {
    title: '五个场景已全部解锁',
    subscribed: 'Pro 订阅生效中，感谢支持。',
    lifetime: '你已永久拥有 Pro，感谢支持。',
  },
  gives: {
    bonus: {
      answer: '目标、储蓄和心愿各分多少，还剩多少',
      detail: '每个目标能提前几天达成',
      extra: '存下的部分在 1 年、5 年、10 年后值多少',
    },
    cart: {
      answer: '全部买下和只买最想要的三件，并排对比',
      detail: '满减、优惠券和运费分别算清',
      extra: '两种买法各值多少工时、挤占多少预算',
    },
    phone: {
      answer: '以旧换新后，新手机每年花多少',
      detail: '和现在这部比，哪个更划算',
      extra: '再用一年是否更省',
    },
    move: {
      answer: '搬家前后，每月各能剩多少',
      detail: '房租、通勤和生活成本并排对比',
      extra: '搬家的花费几个月能回本',
    },
    car: {
      answer: '算上折旧，每月真实成本是多少',
      detail: '算上车贷，每月实际支出是多少',
      extra: '为了养车，每月要工作多少小时',
    },
  },
  groups: {
    requested: '只买这个场景',
    pro: 'Pro 解锁全部五个场景',
    proOnly: '此场景仅限 Pro',
    all: '方案与场景包',
    packs: '单个场景',
    otherPacks: '其他场景',
  },
  plans: {monthly: '连续包月', yearly: '连续包年', lifetime: '永久版'},
  billed: {monthly: '/ 月', yearly: '/ 年', once: '一次付费'},
  saving: '省 {{percent}}',
  standing: {owned: '已购买', current: '当前方案', included: '已包含'},
  action: {
    monthly: '{{price}}/月 订阅',
    yearly: '{{price}}/年 订阅',
    once: '{{price}} 购买「{{name}}」',
  },
  commitment: {
    renews: '到期按此价格自动续费，可随时取消。',
    replaces: '将替换当前方案并自动续费，可随时取消。',
    once: '一次付费，无需订阅。',
    besideSubscription: '一次付费。购买后请取消现有订阅，否则仍会续费。',
  },
  staysFree:
    '无论是否开通 Pro，心愿单、机会成本、冷静期、对比沙盒和月报都免费。',
  renewal:
    '费用从你的应用商店账户扣除。如未在当前周期结束前至少 24 小时取消，订阅将自动续费。取消后，Pro 可用至已付费周期结束。',
  restore: '恢复购买',
  manage: '管理订阅',
  lapsed:
    'Pro 订阅已到期。保存的方案都还在，开通 Pro 或购买对应场景后即可打开。',
  stillSubscribed: {
    title: '记得取消订阅',
    message:
      '购买永久版不会自动结束订阅。如尚未取消，请到应用商店取消，以免再次扣费。',
    later: '稍后',
  },
  waiting: '正在等待付款确认。确认后会自动解锁，你可以先离开此页。',
  loading: '正在从商店获取价格',
  unavailableHelp: '请检查网络。已解锁的内容不受影响。',
  outcome: {
    purchased: '已解锁，感谢支持。',
    scheduled: '新方案将在下次续费时生效。',
    refused: '购买未成功，请到应用商店检查付款方式。',
    unavailable: '商店暂不可用，请稍后再试',
    restored: '已恢复购买。',
    nothingToRestore: '此商店账户没有可恢复的购买。',
  },
};
