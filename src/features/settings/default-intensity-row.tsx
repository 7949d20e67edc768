import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { IntensityBadge } from '@/components/ui/intensity-badge';
import { ListRow } from '@/components/ui/list-row';
import { IntensityPicker } from '@/features/episodes/intensity-picker';

const LABEL = 'Default intensity';

type Props = { value: number; onChange(intensity: number): void };

export function DefaultIntensityRow({ value, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectIntensity(intensity: number): void {
    setIsOpen(false);
    onChange(intensity);
  }

  return (
    <>
      <ListRow
        label={LABEL}
        description="Selected on Today until you log another."
        accessibleName={`${LABEL}, ${value}`}
        onPress={() => setIsOpen(true)}
      >
        <IntensityBadge intensity={value} />
      </ListRow>
      <Dialog title={LABEL} isOpen={isOpen} onRequestClose={() => setIsOpen(false)}>
        <IntensityPicker label={LABEL} value={value} onChange={selectIntensity} />
      </Dialog>
    </>
  );
}
