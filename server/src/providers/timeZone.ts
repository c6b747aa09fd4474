import { find, setCache } from 'geo-tz/all';

/** By the zones' exact outlines. A coarser map puts a place near a border, such as Petra, an hour off. */
export function timeZoneAt(lat: number, lng: number): string {
  // Left alone, the outlines that it has read would pile up past a function's memory.
  setCache();
  // Even the open sea has a zone, so there is always a first.
  return find(lat, lng)[0] as string;
}
