import { classCodes, type ClassCode, type Quote } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { Skeleton, Stack } from '../../../shared/ui';
import type { LoadItem } from '../rules/load';
import { ClassCard, classCardHeight } from './class-card.component';

interface ClassListProps {
  quote?: Quote;
  items: LoadItem[];
  selected?: ClassCode;
  onSelect: (code: ClassCode) => void;
}

export function ClassList({
  quote,
  items,
  selected,
  onSelect,
}: ClassListProps): ReactElement {
  if (!quote)
    return <Skeleton height={classCardHeight} count={classCodes.length} />;
  return (
    <Stack role="radiogroup" gap={2}>
      {[...quote.options, ...quote.unreachable].map(vehicle => (
        <ClassCard
          key={vehicle.classId}
          vehicle={vehicle}
          currency={quote.currency}
          items={items}
          selected={vehicle.classCode === selected}
          onPress={() => onSelect(vehicle.classCode)}
        />
      ))}
    </Stack>
  );
}
