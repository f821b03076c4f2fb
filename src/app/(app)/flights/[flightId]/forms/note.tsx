export { NoteForm as default } from '@/scratch-pad/note-form';
