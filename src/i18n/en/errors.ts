export const errors = {
  blankText: 'Enter a name.',
  tooLong: 'Use at most {{max}} characters.',
  amount: {
    blank: 'Enter an amount.',
    unclear: 'This is not a clear amount. Enter one number, such as 1299.',
    tooPrecise: 'Use at most two decimals.',
  },
  noMinorUnits: '{{currency}} has no decimals.',
  notAboveZero: 'Enter more than 0.',
  negative: 'Enter 0 or more.',
  tooLarge: 'Enter at most {{max}}.',
  between: 'Enter a number from {{min}} to {{max}}.',
  wholeBetween: 'Enter a whole number from {{min}} to {{max}}.',
  tooManyDecimals: 'Use at most {{decimals}} decimals.',
};
