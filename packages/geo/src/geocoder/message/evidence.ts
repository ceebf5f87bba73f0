/** Named signs of something. Each is its weight where it holds, and a negative weight speaks against. */
type Evidence = Record<string, number | false | undefined>;

export const weigh = (evidence: Evidence): number =>
  Object.values(evidence).reduce<number>((sum, each) => sum + (each || 0), 0);
