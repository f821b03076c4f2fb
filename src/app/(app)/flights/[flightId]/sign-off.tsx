export { SignOffPage as default } from '@/briefing/sign-off/sign-off-page';
