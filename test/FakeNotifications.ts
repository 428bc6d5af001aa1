/** A phone that has not been asked for permission yet. */
export class FakeNotifications {
  permission = 'requestable';
  /** The permission after the user has answered the prompt. */
  promptResult = 'granted';
  token = { platform: 'android', value: 'first-token' };
  wasLaunchedByTap = false;

  private rotationListeners = new Set();
  private tapListeners = new Set();

  constructor(overrides = {}) {
    Object.assign(this, overrides);
  }

  getPermission = async () => this.permission;

  requestPermission = jest.fn(async () => {
    if (this.permission === 'requestable') this.permission = this.promptResult;
    return this.permission;
  });

  fetchPushToken = jest.fn(async () => this.token);

  subscribeToTokenRotation = (listener) => {
    this.rotationListeners.add(listener);
    return () => this.rotationListeners.delete(listener);
  };

  subscribeToTaps = (listener) => {
    this.tapListeners.add(listener);
    if (this.wasLaunchedByTap) listener();
    this.wasLaunchedByTap = false;
    return () => this.tapListeners.delete(listener);
  };

  rotateToken(value) {
    this.token = { ...this.token, value };
    this.rotationListeners.forEach((listener) => listener());
  }

  tapNotification() {
    this.tapListeners.forEach((listener) => listener());
  }
}
