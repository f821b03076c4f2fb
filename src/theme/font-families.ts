// On a phone each weight is a family of its own.
export const FONT_FAMILIES = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
  figure: 'GeistMono-Medium',
};
