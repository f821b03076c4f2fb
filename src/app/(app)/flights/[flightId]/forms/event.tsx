export { EventForm as default } from '@/trip/record/event-form';
