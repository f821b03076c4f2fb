import { Image } from 'react-native';

// No picture is decoded under Jest.
export function givePicturesSize(width: number, height: number) {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(width, height));
}
