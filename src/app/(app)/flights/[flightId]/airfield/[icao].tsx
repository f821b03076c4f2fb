export { AirfieldPage as default } from '@/briefing/notices/airfield-page';
