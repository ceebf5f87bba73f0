export const rating = {
  question: 'How was your driver?',
  yours: 'Your rating',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  comment: 'Comment',
  commentInvalid:
    'The comment has a broken character. Remove it and try again.',
  submit: 'Submit rating',
  skip: 'Not now',
  rate: 'Rate the driver',
  edit: 'Edit rating',
  thanks: 'Thank you. You can edit your rating for 24 hours.',
  queued: 'Your rating is saved. We will send it when the connection is back.',
  tags: {
    on_time: 'On time',
    careful: 'Careful',
    friendly: 'Friendly',
    helped_carry: 'Helped carry',
    late: 'Late',
    damaged_goods: 'Goods damaged',
  },
};
