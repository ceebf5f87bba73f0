export const tabs = {
  Home: 'Home',
  Orders: 'Orders',
  Payment: 'Payment',
  Driver: 'Driver',
  Settings: 'Settings',
};
