export { LogPage as default } from '@/trip/log/log-page';
