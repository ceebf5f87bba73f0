/** Named signs of something, each with its weight. A negative weight speaks against it. */
export type Evidence<Subject> = Record<
  string,
  [weight: number, holds: (subject: Subject) => unknown]
>;

export const weigh = <Subject>(
  evidence: Evidence<Subject>,
  subject: Subject,
): number =>
  Object.values(evidence).reduce(
    (sum, [weight, holds]) => (holds(subject) ? sum + weight : sum),
    0,
  );
