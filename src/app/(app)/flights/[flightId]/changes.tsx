export { ChangesPage as default } from '@/briefing/changes/changes-page';
