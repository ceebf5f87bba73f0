import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const home: Lithuanian<typeof en.home> = {
  locate: 'Naudoti mano vietą',
  sampleMap: 'Tai pavyzdinis išgalvotų miestų žemėlapis.',
  demoStart: {
    why: 'Demonstracinėje versijoje paimame tik šiuose miestuose.',
    city: 'Pradėti: {{city}}',
  },
};
