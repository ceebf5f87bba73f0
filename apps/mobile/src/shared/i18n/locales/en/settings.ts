export const settings = {
  title: 'Settings',
  language: 'Language',
  savedPlaces: 'Saved places',
  support: 'Call support',
  privacy: 'Privacy policy',
  profile: {
    edit: 'Edit profile',
    name: 'Name',
    nameMissing: 'Enter your name, so that the driver knows whom to meet.',
    company: 'Company',
  },
  photo: {
    label: 'Profile photo',
    add: 'Add a photo',
    change: 'Change photo',
    remove: 'Remove photo',
    unreadable: 'That file is not a photo we can open. Choose another.',
    tooLarge: 'That photo is too large. Choose a smaller one.',
  },
  notifications: {
    title: 'Notifications',
    about: 'Order updates',
    refused:
      'This device blocks our notifications. Updates still show in the app.',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    consequence:
      'Your details are removed from this phone. Your orders and saved places come back when you sign in.',
    jobInHand:
      'You are on a job. Signed out, you cannot see or finish it, and the customer loses sight of you.',
    ratingWaiting:
      'Your rating has not been sent yet. If you sign out now, it is lost.',
  },
  deletion: {
    action: 'Delete profile',
    question: 'Delete your profile?',
    consequence:
      'Your name, phone number, photo, addresses and payment methods are erased for good. Only the amounts and times of orders are kept, for accounting. If your number has been blocked, a hash of it stays until the block is lifted.',
  },
};
