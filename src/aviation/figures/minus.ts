// A difference from a figure that is missing is itself missing, never 0.
export function minus(figure: number | null, other: number | null): number | null {
  return figure === null || other === null ? null : figure - other;
}
