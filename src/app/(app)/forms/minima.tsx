export { OverrideForm as default } from '@/settings/minima/override-form';
