/* global jest */
export const player = { seekTo: jest.fn(async () => {}), play: jest.fn() };
export const createAudioPlayer = () => player;
export const setAudioModeAsync = jest.fn(async () => {});
