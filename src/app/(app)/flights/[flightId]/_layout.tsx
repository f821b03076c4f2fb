export { FlightStack as default } from '@/flights/detail/flight-stack';
