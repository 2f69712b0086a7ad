import { OnTimeCard } from '@/features/history/components/OnTimeCard';
import { UnitActions } from '@/features/units/components/UnitActions';
import type { ExternalInput } from '@watthall/core/inputs/schemas';

import { InputStateBadge } from './InputRow';
import { UnitSummaryCard } from './UnitSummaryCard';

export function InputDetail({ input }: { input: ExternalInput }) {
  return (
    <>
      <UnitSummaryCard
        unit={input}
        actions={
          <>
            <InputStateBadge input={input} />
            <UnitActions key={input.id} unit={input} type="input" />
          </>
        }
      />
      {input.lastSeen !== null && <OnTimeCard source={input} />}
    </>
  );
}
