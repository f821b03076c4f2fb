import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// Nothing is laid out under Jest, so a view that measures itself is told its size.
export async function layOut(label: string | RegExp, width: number, height: number) {
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout: { width, height } } });
}

// As the native side sends them. The library's own helper has no touch events.
function touchEvent(eventType: number) {
  return ([x, y]: number[] = [0, 0], id = 0) => {
    const { handlerTag } = getByGestureTestId('pen');
    const event = { handlerTag, eventType, state: State.BEGAN, changedTouches: [{ id, x, y }] };
    return act(async () => void DeviceEventEmitter.emit('onGestureHandlerEvent', event));
  };
}

export const finger = { down: touchEvent(1), move: touchEvent(2), up: touchEvent(3) };

export async function drawStroke(start: number[], ...points: number[][]) {
  await finger.down(start);
  for (const point of points) await finger.move(point);
  await finger.up();
}
