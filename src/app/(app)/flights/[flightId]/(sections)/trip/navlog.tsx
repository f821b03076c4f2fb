export { NavLogPage as default } from '@/trip/nav-log/nav-log-page';
