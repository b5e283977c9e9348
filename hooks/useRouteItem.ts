import { useLocalSearchParams } from "expo-router";

/** Returns the item whose id is the value of the route parameter `parameterName`. */
export function useRouteItem<Item extends { id: string }>(
  parameterName: string,
  items: Item[],
): Item | undefined {
  const itemId = useLocalSearchParams()[parameterName];
  return items.find(({ id }) => id === itemId);
}
