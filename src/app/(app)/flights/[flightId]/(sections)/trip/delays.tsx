export { DelaysPage as default } from '@/trip/delays/delays-page';
