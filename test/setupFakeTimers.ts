// The store's cache and the toast keep timers that would outlive a test file.
jest.useFakeTimers({ advanceTimers: true });

// Registered before Testing Library's cleanup, during which a timer would update React outside `act`.
afterEach(() => {
  jest.clearAllTimers();
});
