export { RecalculatePage as default } from '@/briefing/recalculate/recalculate-page';
