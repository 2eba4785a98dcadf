/** Tests begin on this Thursday evening, local time. */
export const NOW = '2027-01-07T21:40';
