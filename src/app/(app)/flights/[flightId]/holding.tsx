export { HoldingPage as default } from '@/trip/fuel/holding-page';
