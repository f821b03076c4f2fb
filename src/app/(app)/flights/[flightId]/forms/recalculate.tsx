export { RecalculateForm as default } from '@/trip/summary/recalculate-form';
