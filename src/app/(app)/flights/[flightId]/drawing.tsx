export { DrawingPage as default } from '@/scratch-pad/drawing-page';
