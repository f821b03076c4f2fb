import { PDFDocument } from '@cantoo/pdf-lib';
import { act, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { View } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { Root } from '@/root';
import type { PickedFile, Services, SharedFile } from '@/services/types';
import { runtimeOf } from '@/sync/app-runtime';

import { addressesFromEnv, type EmulatorAddresses } from '../../dev/emulators/addresses';
import type { Login } from '../../dev/emulators/admin';
import { appServer } from './app-server';
import { memoryDevice, type MemoryDevice } from './memory-device';
import { CAPTAIN } from './people';

const PRESSABLE_ROLES = /^(button|tab|radio|checkbox)$/;

let quitAfterTest: (() => Promise<void>) | undefined;
afterEach(async () => {
  await quitAfterTest?.();
  quitAfterTest = undefined;
});

type LaunchOptions = {
  // Null starts signed out.
  pilot?: Login | null;
  now?: string;
  device?: MemoryDevice;
  addresses?: EmulatorAddresses;
  services?: Partial<Services>;
};

// The real routes, stores and Firebase services against the emulators, on a phone made of stand-ins.
export async function launchApp({
  pilot = CAPTAIN,
  now = '2027-01-15T08:00:00.000Z',
  device = memoryDevice(now),
  addresses = addressesFromEnv(),
  services: overrides,
}: LaunchOptions = {}) {
  const printed: string[] = [];
  const shared: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;
  let services: Services;

  async function start() {
    await quitAfterTest?.();
    let isRunning = true;
    const server = appServer(addresses, device.services.openStore);
    services = {
      ...device.services,
      ...server.services,
      // Work left over from an app that has quit must not reach the ground.
      network: { ...device.services.network, isOnline: () => isRunning && device.isOnline },
      pickPlanFile: async () => pickedFile,
      async printToPdf(html) {
        printed.push(html);
        const pdf = await PDFDocument.create();
        pdf.addPage();
        return pdf.save();
      },
      shareFile: async (file) => void shared.push(file),
      PdfView: (props) => <View testID="pdf-view" {...props} />,
      location: { askPermission: async () => {}, roughPosition: async () => null },
      ...overrides,
    };
    // Ends the app as the system would: its screens, its connection and what it held in memory.
    quitAfterTest = async () => {
      isRunning = false;
      await cleanupAsync();
      await server.close();
    };
    render(<Root services={services} />);
    await act(async () => {});
  }

  const app = {
    device,
    // The HTML of each print, and each file given to the share sheet
    printed,
    shared,
    get runtime() {
      return runtimeOf(services);
    },
    // The signed-in pilot's stores and actions
    get session() {
      return app.runtime.state.getState().session!;
    },
    pathname: () => routerStore.getRouteInfo().pathname,
    open: (path: string) => act(async () => router.navigate(path as Href)),
    back: () => act(async () => router.back()),
    // What the file picker gives next
    choosePlanFile(content: string | Uint8Array, name = 'plan.xml') {
      const bytes = Uint8Array.from(Buffer.from(content));
      pickedFile = { name, sizeBytes: bytes.length, read: async () => bytes };
    },
    setTime: (instant: string) =>
      act(async () => {
        device.now = instant;
        app.runtime.stores.clock.setState(instant);
      }),
    setOnline: (isOnline: boolean) => act(async () => device.setOnline(isOnline)),
    returnToApp: () => act(async () => device.returnToApp()),
    // Waits for the refresh that the app starts by itself.
    refreshed: () =>
      waitFor(() =>
        expect(app.runtime.state.getState().session?.stores.activity.getState().isRefreshing).toBeFalsy(),
      ),
    // Waits until the queue is empty.
    sent: () => waitFor(() => expect(app.session.stores.outbox.jobs()).toEqual([])),
    async restart() {
      await start();
      await app.refreshed();
    },
  };

  await start();
  if (pilot) {
    await act(() => app.runtime.signIn(pilot.email, pilot.password));
    await app.refreshed();
  }
  return app;
}

export type App = Awaited<ReturnType<typeof launchApp>>;

function isOnHiddenTab(element: ReactTestInstance | null): boolean {
  return element !== null && (element.props.pointerEvents === 'none' || isOnHiddenTab(element.parent));
}

// Waits for the control to be enabled. Of several, the last is the one on top.
export async function press(name: string | RegExp) {
  const controls = await screen.findAllByRole(PRESSABLE_ROLES, { name, disabled: false });
  await act(async () => fireEvent.press(controls.findLast((control) => !isOnHiddenTab(control))!));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function see(text: string | RegExp) {
  await screen.findAllByText(text);
}

// Presses the open flight's Update data, and waits for it to end.
export async function updateData() {
  await press('Update data');
  await screen.findByRole('button', { name: 'Update data', busy: false });
}
