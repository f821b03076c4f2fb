import { router } from 'expo-router';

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
  openForm: (form: 'fuel' | 'journey' | 'delay' | 'event' | 'recalculate') => void;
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
    openForm: (form) => router.navigate(`/flights/${flightId}/forms/${form}`),
    editPoint: (pointKey, focus) =>
      router.navigate({ pathname: '/flights/[flightId]/forms/point', params: { flightId, pointKey, focus } }),
    editDelay: (delayId) =>
      router.navigate({ pathname: '/flights/[flightId]/forms/delay', params: { flightId, delayId } }),
    editEvent: (eventId) =>
      router.navigate({ pathname: '/flights/[flightId]/forms/event', params: { flightId, eventId } }),
    openHolding: () => router.navigate(`/flights/${flightId}/holding`),
  };
}
