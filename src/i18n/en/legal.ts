export const legal = {
  privacy: {
    title: 'Privacy statement',
    summary:
      'Your data stays on this phone. Afterwant collects nothing and uploads nothing.',
    sections: [
      {
        heading: 'What the app keeps',
        text: 'Your profile, wishes, photos, budgets, goals and scenarios are kept in the app’s own storage on this phone. There is no account, server, advertising or analytics, so we cannot see any of it.',
      },
      {
        heading: 'Photos',
        text: 'The app reads only the photos you pick. Prices are recognised on the phone itself. A photo you attach to a wish is copied into the app’s storage, and your original is left as it is.',
      },
      {
        heading: 'Reminders and the widget',
        text: 'Reminders are scheduled on the phone. They name the item and never show an amount. The widget reads this month’s blocked total and count from storage it shares with the app. Anyone who sees your screen can see both, so Settings can turn reminders off and hide the widget’s amount.',
      },
      {
        heading: 'Purchases',
        text: 'The App Store or Google Play takes the payment, under its own privacy policy. The app asks the store for prices and for what your store account owns, and keeps that list on the phone. It never sees your payment details, and sends the store none of your records.',
      },
      {
        heading: 'What you choose to share',
        text: 'A report PDF or a backup file leaves the app only when you share or save it, and goes only where you send it. These files are not encrypted, so keep them somewhere you trust.',
      },
      {
        heading: 'A new phone',
        text: 'Your records are left out of the phone’s cloud backup, so a new phone starts empty. Make a backup file in Settings to take them with you.',
      },
      {
        heading: 'Deleting your data',
        text: 'Delete all data, in Settings, removes your records, photos, exported files and reminders, and clears the widget. Your purchases stay. Copies you sent elsewhere are yours to delete.',
      },
      {
        heading: 'Questions',
        text: 'Use the support contact on Afterwant’s page in the App Store or Google Play.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary:
      'Afterwant helps you think a purchase through. The decision is always yours.',
    sections: [
      {
        heading: 'Using the app',
        text: 'You may use Afterwant for your own purposes on devices signed in to your store account. The store’s terms also apply: on the App Store, that includes Apple’s standard licence agreement for apps.',
      },
      {
        heading: 'Estimates, not advice',
        text: 'Every figure is a simulation from the numbers you enter. Returns, balances and dates are not promises, and nothing in the app is financial, tax or legal advice.',
      },
      {
        heading: 'Free and paid',
        text: 'Everything except the scenarios is free. Pro opens all five scenarios. A pack opens one, and Changing phones comes only with Pro. The store shows the price before you pay.',
      },
      {
        heading: 'Subscriptions',
        text: 'Monthly and yearly Pro are charged to your store account and renew automatically, unless you cancel in the store at least 24 hours before the period ends. Deleting the app or its data does not cancel them. When Pro ends, scenarios lock and what you saved in them is kept.',
      },
      {
        heading: 'One-time purchases',
        text: 'Lifetime Pro and packs are paid once and do not expire. Buying lifetime Pro does not end a running subscription: cancel that in the store.',
      },
      {
        heading: 'Restoring and refunds',
        text: 'Purchases belong to the store account that made them, and Restore brings them to another device. They do not move between the App Store and Google Play. Ask the store for a refund; a refunded purchase no longer opens its scenarios.',
      },
      {
        heading: 'Your data',
        text: 'Your records are yours. We hold no copy and cannot recover them from a lost phone or a deleted app, so make a backup file from time to time.',
      },
      {
        heading: 'Responsibility',
        text: 'The app is provided as it is. As far as the law allows, we are not liable for decisions made with it. Nothing here limits your rights as a consumer.',
      },
    ],
  },
};
