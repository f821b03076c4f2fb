import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'send-uploads';

// The shortest that Android allows. Both systems choose the real time themselves.
const INTERVAL_MINUTES = 15;

// Call it as the bundle loads, because the system starts the task with no screen mounted.
export function runInBackground(work: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      // The app heard of no change to the network while it slept.
      await NetInfo.refresh();
      await work();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
