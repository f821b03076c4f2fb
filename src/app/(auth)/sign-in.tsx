export { SignInPage as default } from '@/auth/sign-in-page';
