export const price = {
  base: 'Base fare',
  distance: 'Distance',
  time: 'Time',
  vehicle: 'Vehicle size',
  waiting: 'Waiting',
  total: 'Total',
  perMinute: '{{rate}}/min',
};
