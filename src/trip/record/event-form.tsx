import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormChips } from '@/components/chips';
import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import { useToasts } from '@/components/toasts';
import { cutToMinute, minutesAfter, type Instant } from '@/core/aviation/time';
import { EVENT_LABELS } from '@/core/records/entries/entry-wording';
import {
  EVENT_TYPES,
  remarkSchema,
  type EventType,
  type EventValue,
} from '@/core/records/entries/trip-bodies';
import { eventsOf } from '@/core/records/trip/events';
import { useServices } from '@/store/hooks/use-app';
import { clockAsTyped, nextTimeOfDay, typedClockSchema } from '@/trip/forms/typed-time';
import { useTripAsOpened } from '@/trip/use-open-trip';

const PROMPTS: Record<EventType, string> = {
  clearance: 'Limit, route, level and squawk.',
  reroute: 'The new route, as cleared.',
  atis: 'Airport, letter, runway and QNH.',
  altimeters: 'Level, then left, standby and right.',
  deIcing: 'Fluid type and mix, such as Type IV 100/0.',
  minimumFuel: 'Who was told, and the fuel on board.',
  mayday: 'Who was told, and why.',
  incident: 'What happened, and what you did.',
  defect: 'What failed. It still goes in the technical log.',
};

// Their time alone is worth having, from a crew with no hand free to type.
const CALLS: EventType[] = ['minimumFuel', 'mayday'];

// A line is written after what it tells of, so a typed time is seldom far ahead of the one that it replaces.
const LOOK_BACK_MINUTES = 20 * 60;

type TypedEvent = { type: EventType; time: string; text: string };

function eventFormSchema(openedUtc: Instant): z.ZodType<EventValue, TypedEvent> {
  return z
    .object({
      type: z.enum(EVENT_TYPES),
      time: typedClockSchema.pipe(z.number('Enter the time')),
      text: z.string().trim().pipe(remarkSchema),
    })
    .refine(({ type, text }) => text !== '' || CALLS.includes(type), {
      path: ['text'],
      message: 'Enter the details',
    })
    .transform(({ type, time, text }) => ({
      type,
      text,
      atUtc: nextTimeOfDay(time, minutesAfter(openedUtc, -LOOK_BACK_MINUTES)),
    }));
}

// Adds a line to the flight's record, or edits the one that the address names.
export function EventForm(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const { header, entries, record } = useTripAsOpened();
  const services = useServices();
  const { showToast } = useToasts();
  const opened = eventsOf(entries).find(({ id }) => id === eventId);
  const [openedUtc] = useState(() => opened?.atUtc ?? cutToMinute(services.now()));
  const form = useForm({
    resolver: zodResolver(eventFormSchema(openedUtc)),
    defaultValues: {
      type: opened?.type ?? 'clearance',
      time: clockAsTyped(openedUtc),
      text: opened?.text ?? '',
    },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  function save(value: EventValue | null): void {
    if (opened && isEqual(value, pick(opened, ['type', 'atUtc', 'text']))) return;
    record({ kind: 'event', eventId: opened?.id ?? services.newId(), value });
    // The list may be out of sight below the Log's cards.
    if (!opened) showToast('Added to the flight record');
  }

  return (
    <FormFrame
      title="Flight record"
      subtitle={`${header.flightNumber} · for the crew and the ground`}
      form={form}
      saveLabel="Save"
      onSave={save}
      deletion={
        opened && {
          label: 'Delete this line',
          question: 'Delete it from the record?',
          onDelete: () => save(null),
        }
      }
    >
      <FormChips
        isRequired
        control={control}
        name="type"
        label="Kind"
        options={EVENT_TYPES}
        labels={EVENT_LABELS}
      />
      <FormInput
        control={control}
        name="text"
        label="Details"
        hint={PROMPTS[type]}
        multiline
        autoFocus={!opened}
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="time"
        label={type === 'deIcing' ? 'Start time (UTC)' : 'Time (UTC)'}
        placeholder="HHMM"
        isFigure
        selectTextOnFocus
      />
    </FormFrame>
  );
}
