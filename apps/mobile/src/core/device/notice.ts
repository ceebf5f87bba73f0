/** What a notification says. One with an earlier one's `id` replaces it. */
export interface Notice {
  id?: string;
  title: string;
  body: string;
}
