import { Fragment, type ReactElement } from 'react';
import { Text } from '../../../shared/ui';
import type { Span } from '../rules/known-match';

interface MatchedTextProps {
  text: string;
  /** In order, and not overlapping. */
  spans: Span[];
}

/** For use inside a `Text`. */
export function MatchedText({ text, spans }: MatchedTextProps): ReactElement {
  const endBefore = (index: number): number => spans[index - 1]?.[1] ?? 0;
  return (
    <>
      {spans.map(([start, end], index) => (
        <Fragment key={start}>
          {text.slice(endBefore(index), start)}
          <Text weight="semibold">{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(endBefore(spans.length))}
    </>
  );
}
