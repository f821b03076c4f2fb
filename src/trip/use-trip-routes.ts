import { router, useLocalSearchParams } from 'expo-router';

import type { TripLog } from '@/core/records/trip/trip-log';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export const TRIP_CHOICES = [
  { value: 'summary', label: 'Summary' },
  { value: 'log', label: 'Log' },
  { value: 'navlog', label: 'NavLog' },
  { value: 'delays', label: 'Delays' },
  { value: 'close', label: 'Close flight' },
] as const;

export type PointField = 'time' | 'fuel';

export type TripRoutes = {
  show: (choice: (typeof TRIP_CHOICES)[number]['value']) => void;
  openForm: (form: 'fuel' | 'journey' | 'delay' | 'event' | 'recalculate', focus?: keyof TripLog) => void;
  editPoint: (pointKey: string, focus: PointField) => void;
  editDelay: (delayId: string) => void;
  editEvent: (eventId: string) => void;
  openHolding: () => void;
};

// The choices replace each other, so Back leaves the flight. A form is navigated to, so a double tap opens one.
export function useTripRoutes(): TripRoutes {
  const flightId = useOpenFlight().flight.id;

  return {
    show: (choice) => router.replace(`/flights/${flightId}/trip/${choice}`),
    openForm: (form, focus) =>
      router.navigate({ pathname: `/flights/[flightId]/forms/${form}`, params: { flightId, focus } }),
    editPoint: (pointKey, focus) =>
      router.navigate({ pathname: '/flights/[flightId]/forms/point', params: { flightId, pointKey, focus } }),
    editDelay: (delayId) =>
      router.navigate({ pathname: '/flights/[flightId]/forms/delay', params: { flightId, delayId } }),
    editEvent: (eventId) =>
      router.navigate({ pathname: '/flights/[flightId]/forms/event', params: { flightId, eventId } }),
    openHolding: () => router.navigate(`/flights/${flightId}/holding`),
  };
}

// The field whose row opened the form
export function useFocusedField(): keyof TripLog | undefined {
  return useLocalSearchParams<{ focus?: keyof TripLog }>().focus;
}
