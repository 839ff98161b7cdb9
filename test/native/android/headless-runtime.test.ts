jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-notify-kit', () => ({
  AndroidImportance: {},
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
}));
jest.useFakeTimers();

/** Loads the modules again, as a new JavaScript runtime does. */
function launchRuntime(appState: string) {
  jest.resetModules();
  jest.requireActual('react-native').AppState.currentState = appState;
  const { nativeBackgroundTask } = jest.requireActual('@/services/device/native-background-task');
  const { nativeKeepAlive } = jest.requireActual('@/services/device/native-keep-alive');
  const handler = jest.fn(async () => {});
  nativeBackgroundTask.registerHandler(handler);
  const [, executeTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;

  async function runTask() {
    let taskState = 'pending';
    void executeTask({}).then(() => (taskState = 'finished'));
    await jest.runAllTimersAsync();
    return taskState;
  }

  return { handler, runTask, startService: nativeKeepAlive.start };
}

test('a task does its work and stays pending after the service starts in the background', async () => {
  const { handler, runTask, startService } = launchRuntime('background');
  void startService();
  expect(await runTask()).toBe('pending');
  expect(handler).toHaveBeenCalledTimes(1);
});

test('only one task stays pending', async () => {
  const { runTask, startService } = launchRuntime('background');
  await startService();
  await runTask();
  expect(await runTask()).toBe('finished');
});

test('a task finishes if Android refuses the service', async () => {
  const { runTask, startService } = launchRuntime('background');
  jest.requireMock('react-native-notify-kit').displayNotification.mockRejectedValue(new Error());
  await startService();
  expect(await runTask()).toBe('finished');
});

test('a task finishes if the service started in the foreground', async () => {
  const { runTask, startService } = launchRuntime('active');
  await startService();
  expect(await runTask()).toBe('finished');
});
