import { useContentUpdates } from "@/hooks/useContentUpdates";

/** Runs the updates in a leaf, so that connectivity changes do not re-render the root layout. */
export function ContentUpdater() {
  useContentUpdates();
  return null;
}
