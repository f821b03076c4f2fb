export { JourneyForm as default } from '@/trip/forms/journey-form';
