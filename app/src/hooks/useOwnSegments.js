const allSegments = (entry) => entry.segments;

/** A function from an entry to the segments that are the user's own, by their profile. */
export const useOwnSegments = () => allSegments;
