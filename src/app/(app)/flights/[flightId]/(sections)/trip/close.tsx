export { ClosePage as default } from '@/trip/close/close-page';
