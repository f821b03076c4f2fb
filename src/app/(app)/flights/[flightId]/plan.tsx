export { PlanPage as default } from '@/briefing/plan/plan-page';
