import { deviceStorage } from './device-storage';

const keyOf = (name: string) => `last-reply:${name}`;

export const keepReply = (name: string, reply: unknown): void =>
  deviceStorage.setItem(keyOf(name), JSON.stringify(reply));

/** Damaged text reads as nothing kept. */
export function lastReply<T>(name: string): T | undefined {
  try {
    return JSON.parse(deviceStorage.getItem(keyOf(name)) ?? 'null') ?? undefined;
  } catch {
    return undefined;
  }
}
