import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// Nothing is laid out under Jest, so a view that measures itself is told its size.
export async function layOut(label: string | RegExp, width: number, height: number) {
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout: { width, height } } });
}

// As the native side sends them. The library's own helper can't stop with the finger still down.
function sendToPen(name: string, event: object) {
  const { handlerTag } = getByGestureTestId('pen');
  return act(async () => void DeviceEventEmitter.emit(name, { handlerTag, ...event }));
}

export const finger = {
  down: ([x, y]: number[]) =>
    sendToPen('onGestureHandlerStateChange', { oldState: State.UNDETERMINED, state: State.BEGAN, x, y }),
  move: ([x, y]: number[]) => sendToPen('onGestureHandlerEvent', { state: State.ACTIVE, x, y }),
  up: () => sendToPen('onGestureHandlerStateChange', { oldState: State.ACTIVE, state: State.END }),
  // A pan that never moved ends as failed.
  upWithoutMoving: () =>
    sendToPen('onGestureHandlerStateChange', { oldState: State.BEGAN, state: State.FAILED }),
};

export async function drawStroke(start: number[], ...points: number[][]) {
  await finger.down(start);
  for (const point of points) await finger.move(point);
  await finger.up();
}
