export { AreaPage as default } from '@/briefing/notices/area-page';
