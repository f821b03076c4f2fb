export { MinimaPage as default } from '@/settings/minima/minima-page';
