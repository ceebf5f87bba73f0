export const home = {
  locate: 'Use my location',
  sampleMap: 'This is a sample map of invented towns.',
  demoStart: {
    why: 'The demo picks up only in these cities.',
    city: 'Start in {{city}}',
  },
};
