import { formatAddress } from '@rowan/core/address';
import type { CalendarDate, Instant } from '@rowan/core/calendar';
import type { Clinic } from '@rowan/core/clinics/clinic';
import { kitExpectedBy } from '@rowan/core/clinics/timing';
import type { Kit } from '@rowan/core/kits/kit';
import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Intro } from '@/components/ui/Intro';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';
import { ConfirmVisit } from './ConfirmVisit';
import { morningAdvice } from './morningAdvice';
import { SlotChips } from './SlotChips';
import { slotsByDay } from './slotsByDay';

interface Props {
  kit: Kit;
  clinic: Clinic;
  reload: () => Promise<void>;
}

interface Choice {
  day?: CalendarDate;
  slot?: Instant;
  isConfirming?: boolean;
}

export function SlotPicker({ kit, clinic, reload }: Props): ReactNode {
  const now = useNow();
  const [hasKit, setHasKit] = useState(false);
  const [choice, setChoice] = useState<Choice>({});
  const slots = useMemo(() => slotsByDay(clinic.slots), [clinic]);

  const firstDay = hasKit ? null : kitExpectedBy(kit, now);
  const days = [...slots.keys()].filter((day) => !firstDay || day >= firstDay);
  const day = days.find((candidate) => candidate === choice.day) ?? days[0];
  const { slot } = choice;
  const advice = morningAdvice(kit);

  function chooseAgain(): void {
    setChoice({ day });
    void reload();
  }

  return (
    <Screen
      title="Choose a time"
      onRefresh={reload}
      footer={
        <Button
          label="Continue"
          disabled={!slot}
          onPress={() => setChoice({ day, slot, isConfirming: true })}
        />
      }
    >
      <Intro size="heading" title={clinic.name} message={formatAddress(clinic.address)} />
      {advice !== '' && <Notice icon="sunny-outline" title="Morning is best" message={advice} />}
      {day ? (
        <>
          <Chips
            scroll
            label="Day"
            options={days.map((value) => ({ value, label: formatDay(value, now) }))}
            value={day}
            onChange={(chosen) => setChoice({ day: chosen })}
          />
          <SlotChips
            slots={slots.get(day) ?? []}
            prefersMorning={advice !== ''}
            value={slot ?? null}
            onChange={(chosen) => setChoice({ day, slot: chosen })}
          />
        </>
      ) : (
        <EmptyState
          drawing="sprig"
          title="No times left here"
          message="Try another clinic, or look again tomorrow."
        />
      )}
      {firstDay && (
        <Notice
          tone="neutral"
          icon="cube-outline"
          message="You need to bring your kit, so these days leave time for it to reach you."
          action={{ label: 'I already have my kit', onPress: () => setHasKit(true) }}
        />
      )}
      {slot && choice.isConfirming && (
        <ConfirmVisit
          kit={kit}
          clinic={clinic}
          slotStart={slot}
          onClose={() => setChoice({ day, slot })}
          onSlotGone={chooseAgain}
        />
      )}
    </Screen>
  );
}
