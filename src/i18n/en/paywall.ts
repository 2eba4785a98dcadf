export const paywall = {
  title: 'Afterwant Pro',
  pitch: {
    title: 'Try the big decisions first',
    message:
      'A bonus, a festival cart, a phone, a move, a car. See how each plays out on your own numbers.',
  },
  member: {
    title: 'All five scenarios are open',
    subscribed: 'Your Pro subscription is active. Thank you.',
    lifetime: 'Pro is yours for good. Thank you.',
  },
  gives: {
    bonus: {
      answer: 'A split you can adjust, and what remains',
      detail: 'How many days sooner each goal arrives',
      extra: 'What the saved part grows to in 10 years',
    },
    cart: {
      answer: 'The whole cart beside your three favourites',
      detail: 'Discounts, coupon and shipping for both',
      extra: 'The hours of work and budget squeeze of each',
    },
    phone: {
      answer: 'The new phone’s yearly cost, after trade-in',
      detail: 'How that compares with the phone you have',
      extra: 'Whether keeping it one more year is cheaper',
    },
    move: {
      answer: 'What is left each month, before and after',
      detail: 'Rent, commute and living costs side by side',
      extra: 'How long the move takes to pay back',
    },
    car: {
      answer: 'The true monthly cost, with depreciation',
      detail: 'Cash out each month, with any loan',
      extra: 'The hours of work it takes to keep it running',
    },
  },
  groups: {
    requested: 'Just this scenario',
    pro: 'All five with Pro',
    proOnly: 'This one needs Pro',
    all: 'Plans and packs',
    packs: 'Single scenarios',
    otherPacks: 'Other scenarios',
  },
  plans: {monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime'},
  billed: {monthly: 'a month', yearly: 'a year', once: 'once'},
  saving: 'Save {{percent}}',
  standing: {owned: 'Owned', current: 'Your plan', included: 'Included'},
  action: {
    monthly: 'Subscribe for {{price}} a month',
    yearly: 'Subscribe for {{price}} a year',
    once: 'Buy {{name}} for {{price}}',
  },
  commitment: {
    renews: 'Renews automatically at this price until you cancel.',
    replaces: 'Replaces your current plan, and renews until you cancel.',
    once: 'One payment. No subscription.',
    besideSubscription:
      'One payment. Cancel your subscription afterwards, or it keeps renewing.',
  },
  staysFree:
    'The wish list, cost views, cooling-off, sandbox and monthly report are free, with or without Pro.',
  renewal:
    'Payment is taken from your store account. A subscription renews unless you cancel at least 24 hours before its period ends. After you cancel, Pro lasts until the end of the period you paid for.',
  restore: 'Restore',
  manage: 'Manage subscription',
  lapsed:
    'Your Pro subscription has ended. Your saved scenarios are kept, and open again with Pro or their pack.',
  stillSubscribed: {
    title: 'Cancel your subscription',
    message:
      'Lifetime Pro does not end your subscription. Cancel it in the store, if you have not yet, so that you are not charged again.',
    later: 'Later',
  },
  waiting:
    'Waiting for the payment to be approved. It unlocks by itself, so you can leave this page.',
  loading: 'Getting prices from the store',
  unavailableHelp:
    'Check your connection. Anything you have unlocked stays unlocked.',
  outcome: {
    purchased: 'Unlocked. Thank you.',
    scheduled: 'Your plan changes at the next renewal.',
    refused:
      'The purchase did not go through. Check your payment method in the store.',
    unavailable: 'Store unavailable, try later',
    restored: 'Your purchases are restored.',
    nothingToRestore: 'This store account has no purchases to restore.',
  },
};
