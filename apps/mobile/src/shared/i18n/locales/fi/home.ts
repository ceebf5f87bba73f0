import type { Finnish } from '../../translation';
import type * as en from '../en';

export const home: Finnish<typeof en.home> = {
  locate: 'Käytä omaa sijaintia',
  sampleMap: 'Tämä on keksittyjen kaupunkien esimerkkikartta.',
  demoStart: {
    why: 'Demossa noudetaan vain näistä kaupungeista.',
    city: 'Aloita: {{city}}',
  },
};
