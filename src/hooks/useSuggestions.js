import { useList } from './useServerData';
import { useSettled } from './useSettled';

const SHOWN = 5;

/** Completions for `text`, from a fixed list or from the API search at a path. */
export function useSuggestions(source, text, enabled) {
  const isRemote = typeof source === 'string';
  const q = useSettled(text);
  const remote = useList(isRemote ? source : '', {
    search: { q },
    enabled: enabled && isRemote,
    keepPrevious: true,
  });
  if (!enabled) return [];

  const typed = ` ${text.trim().toLowerCase()}`;
  const matches = isRemote
    ? remote.items
    : source.filter((each) => ` ${each.toLowerCase()}`.includes(typed));
  return matches.includes(text) ? [] : matches.slice(0, SHOWN);
}
