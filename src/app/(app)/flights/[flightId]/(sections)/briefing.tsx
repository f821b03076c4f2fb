export { BriefingChecklist as default } from '@/briefing/checklist/briefing-checklist';
