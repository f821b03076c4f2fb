export { OpsNoticesPage as default } from '@/briefing/ops-notices/ops-notices-page';
