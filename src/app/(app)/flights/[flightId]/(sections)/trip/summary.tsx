export { SummaryPage as default } from '@/trip/summary/summary-page';
