export { DelayForm as default } from '@/trip/delays/delay-form';
