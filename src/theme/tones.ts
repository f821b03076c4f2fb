// What a colour says. Red is for warnings and amber for cautions, and for nothing else.
export type Tone = 'plain' | 'quiet' | 'action' | 'good' | 'caution' | 'warning';
export type TextTone = Tone | 'inverse';

// Spelled out, because Tailwind only builds the classes that it finds whole in the source.
export const TEXT_CLASSES: Record<TextTone, string> = {
  plain: 'text-plain',
  quiet: 'text-quiet',
  action: 'text-action',
  good: 'text-good',
  caution: 'text-caution',
  warning: 'text-warning',
  inverse: 'text-inverse',
};

export const WASH_CLASSES: Record<Tone, string> = {
  plain: 'bg-well',
  quiet: 'bg-well',
  action: 'bg-action-wash',
  good: 'bg-good-wash',
  caution: 'bg-caution-wash',
  warning: 'bg-warning-wash',
};
