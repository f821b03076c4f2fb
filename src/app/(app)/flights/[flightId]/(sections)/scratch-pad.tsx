export { ScratchPad as default } from '@/scratch-pad/scratch-pad';
