export { TripFrame as default } from '@/trip/trip-frame';
