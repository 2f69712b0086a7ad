import { OnTimeCard } from '@/features/history/components/OnTimeCard';
import { UnitSetupCard } from '@/features/units/components/UnitSetupCard';
import type { ExternalInput } from '@watthall/core/inputs/schemas';

import { InputStateBadge } from './InputStateBadge';
import { UnitSummaryCard } from './UnitSummaryCard';

export function InputDetail({ input }: { input: ExternalInput }) {
  return (
    <>
      <UnitSummaryCard unit={input} actions={<InputStateBadge input={input} />} />
      {input.lastSeen !== null && <OnTimeCard source={input} />}
      <UnitSetupCard key={input.id} unit={input} type="input" />
    </>
  );
}
