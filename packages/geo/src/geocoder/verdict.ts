import type { Place, Precision, Verdict } from '@cargo-ride/contract';

/** The reasons to ask about a place. */
export type Doubts = Omit<Verdict, 'sure'>;

const exactPrecisions: Precision[] = ['house', 'place', 'pin'];

/** The one place where `sure` is decided: the point is exact, and no reason for doubt is set. */
export const verdictOn = <Reasons extends Doubts>(
  { precision }: Place,
  doubts: Reasons,
): Reasons & Verdict => ({
  ...doubts,
  sure:
    exactPrecisions.includes(precision) && !Object.values(doubts).some(Boolean),
});
