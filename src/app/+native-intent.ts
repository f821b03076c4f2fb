export { redirectSystemPath } from '@/flights/import/waiting-file';
