import { EventEmitter } from "node:events";
import { useState } from "react";

// A fake of expo-video. A test emits each player's events, as the native player would.

export const VideoView = "VideoView";
export const videoPlayers = [];

export const createVideoPlayer = (source) => {
  const emitter = new EventEmitter();
  const player = {
    source,
    play: jest.fn(),
    release: jest.fn(),
    generateThumbnailsAsync: jest.fn(async (times, { maxWidth }) =>
      times.map(() => ({ width: maxWidth, height: (maxWidth * 9) / 16 })),
    ),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName, payload) => emitter.emit(eventName, payload),
  };
  videoPlayers.push(player);
  return player;
};

export const useVideoPlayer = (source) => useState(() => createVideoPlayer(source))[0];
