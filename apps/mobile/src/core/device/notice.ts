/** What a notification says. One with an earlier one's `id` replaces it. */
export interface Notice {
  id?: string;
  title: string;
  body: string;
  /** It waits for an answer: it sounds with the app open and through Focus, and goes after this long. */
  urgentForS?: number;
}
