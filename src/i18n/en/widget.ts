export const widget = {
  title: 'Blocked this month',
  givenUp_one: '{{count}} thing given up',
  givenUp_other: '{{count}} things given up',
};
