/** A phone has its whole script from the start, so it has no wait to fill. */
export const takeFirstReply = () => null;
