// In points. Each is also a Tailwind spacing: px-gutter, min-h-target, h-control.
export const SIZES = {
  gutter: 20,
  // The least that anything pressable measures
  target: 44,
  // Buttons, inputs, and anything pressed in flight
  control: 52,
  // The widest that a screen's content grows
  readable: 800,
};
