import { useDebounce } from "use-debounce";

const DEBOUNCE_DELAY_MS = 250;

export function useDebouncedSearchText(text: string | null | undefined): string | undefined {
  const [debouncedText] = useDebounce(text?.trim(), DEBOUNCE_DELAY_MS);
  return debouncedText;
}
