import type { Lithuanian } from '../../translation';
import type * as en from '../en';

export const rating: Lithuanian<typeof en.rating> = {
  question: 'Kaip vertinate vairuotoją?',
  yours: 'Jūsų įvertinimas',
  stars_one: '{{count}} žvaigždutė',
  stars_few: '{{count}} žvaigždutės',
  stars_other: '{{count}} žvaigždučių',
  comment: 'Komentaras',
  commentInvalid:
    'Komentare yra netinkamas simbolis. Pašalinkite jį ir bandykite dar kartą.',
  submit: 'Pateikti įvertinimą',
  skip: 'Ne dabar',
  rate: 'Įvertinti vairuotoją',
  edit: 'Keisti įvertinimą',
  thanks: 'Ačiū! Įvertinimą galite keisti 24 valandas.',
  queued: 'Įvertinimas išsaugotas. Išsiųsime jį, kai atsiras ryšys.',
  tags: {
    on_time: 'Laiku',
    careful: 'Rūpestingas',
    friendly: 'Draugiškas',
    helped_carry: 'Padėjo nešti',
    late: 'Vėlavo',
    damaged_goods: 'Krovinys apgadintas',
  },
};
