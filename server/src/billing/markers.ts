import { MARKERS } from '@rowan/core/markers/catalogue';
import type { Marker } from '@rowan/core/markers/marker';
import { rangeFor } from '@rowan/core/markers/range';
import type { Profile } from '@rowan/core/profile/profile';

/** Until there is a profile, a range that depends on sex is left null. */
export function markersFor(profile: Profile | null): Marker[] {
  if (!profile) return MARKERS;
  return MARKERS.map((marker) => ({ ...marker, ...rangeFor(marker.code, profile.sexAtBirth) }));
}
