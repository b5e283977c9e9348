import { create } from "zustand";

/** The public topics that visible screens follow, once per watcher. */
export const useLiveTopicsStore = create<{ topics: string[] }>(() => ({ topics: [] }));

/** Returns the function that stops watching. */
export function watchTopic(topic: string): () => void {
  useLiveTopicsStore.setState(({ topics }) => ({ topics: [...topics, topic] }));
  return () =>
    useLiveTopicsStore.setState(({ topics }) => ({
      topics: topics.filter((_topic, index) => index !== topics.indexOf(topic)),
    }));
}
