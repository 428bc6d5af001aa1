import { useEffect, useState } from 'react';

import type { Place } from '@/domain/stations/place';
import { useServices } from '@/services/ServicesContext';

const DEBOUNCE_MS = 300;

interface SearchResult {
  query: string;
  /** Null when the request failed. */
  places: Place[] | null;
}

/** Searches once typing pauses. The previous `result` remains until the next one arrives. */
export function usePlaceSearch(query: string) {
  const { placeSearch } = useServices();
  const [result, setResult] = useState<SearchResult | null>(null);
  if (query === '' && result !== null) setResult(null);
  const isSearching = query !== '' && result?.query !== query;

  useEffect(() => {
    if (!isSearching) return;
    const controller = new AbortController();
    const runSearch = async () => {
      const places = await placeSearch.searchPlaces(query, controller.signal).catch(() => null);
      if (!controller.signal.aborted) setResult({ query, places });
    };
    const timer = setTimeout(() => void runSearch(), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [placeSearch, query, isSearching]);

  return { result, isSearching, retrySearch: () => setResult(null) };
}
