import type { SearchResult } from '@cargo-ride/contract';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  searchQuery,
  type SearchAnswer,
} from '../repositories/places.repository';
import type { Choice } from '../rules/choice';
import { rankOptions, type PlaceOption } from '../rules/place-options';
import type { SearchTerms } from '../rules/search-terms';

export interface PlaceSearch {
  /** The text that `options` answer, which may be a keystroke behind. */
  text: string;
  options: PlaceOption[];
  notice: SearchResult['notice'];
  isPaused: boolean;
  error: Error | null;
  retry: () => void;
  /** The options for the text as it is now. */
  settled: () => Promise<PlaceOption[]>;
}

/** The list changes once for each answer, and the old one stays until then. */
export function usePlaceSearch(
  terms: SearchTerms,
  known: PlaceOption[],
  held?: Choice,
): PlaceSearch {
  const client = useQueryClient();
  const query = searchQuery(terms);
  const { data, error, isPaused, refetch } = useQuery({
    ...query,
    placeholderData: keepPreviousData,
  });

  const unanswered: SearchAnswer = { text: terms.text, places: [] };
  const answer = data && !isPaused ? data : unanswered;
  const optionsOf = (found: SearchAnswer): PlaceOption[] =>
    rankOptions(found, known, held);

  return {
    text: answer.text,
    options: optionsOf(answer),
    notice: answer.notice,
    isPaused,
    error,
    retry: refetch,
    settled: async () =>
      optionsOf(
        isPaused
          ? unanswered
          : await client.fetchQuery(query).catch(() => unanswered),
      ),
  };
}
