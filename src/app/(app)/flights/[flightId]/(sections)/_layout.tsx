export { SectionsFrame as default } from '@/flights/detail/sections-frame';
