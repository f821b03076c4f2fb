import { Image } from 'react-native';

import type { Size } from '@/core/aviation/route/geometry';

// Rejects when the file is not a picture that the phone can read.
export function measurePicture(uri: string): Promise<Size> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
}
