export { MapPage as default } from '@/briefing/map/map-page';
