import type { Binder } from '@/pdf/binder';

// The PDF library is large, so none of it runs until a pilot asks for a PDF.
export async function loadBinder(): Promise<Binder> {
  const { startBinder } = await import('@/pdf/binder');
  return startBinder();
}
