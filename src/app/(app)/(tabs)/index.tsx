export { FlightsPage as default } from '@/flights/list/flights-page';
