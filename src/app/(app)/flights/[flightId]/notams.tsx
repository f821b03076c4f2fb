export { AllNotamsPage as default } from '@/briefing/notices/all-notams-page';
