export { AttentionPage as default } from '@/briefing/attention/attention-page';
