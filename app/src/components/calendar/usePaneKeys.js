// A phone has no keyboard focus to move.
export const usePaneKeys = () => null;
