import { useState } from 'react';

class FakeVideoPlayer {
  status = 'loading';
  playing = false;

  private statusListeners = new Set();

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(_eventName, listener) {
    this.statusListeners.add(listener);
    return { remove: () => this.statusListeners.delete(listener) };
  }

  emitStatus(status) {
    this.status = status;
    this.statusListeners.forEach((listener) => listener({ status }));
  }
}

/** A host component, so that a test can reach the player through its props. */
export const VideoView = 'VideoView';

export function useVideoPlayer() {
  return useState(() => new FakeVideoPlayer())[0];
}
