import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadDetails, selectDetails, selectDetailsRequest } from '../store/details';

/**
 * What has been read of a complex, or null: the records of each detail route by its name, `terms`
 * as one record or null, and `readAt`. It asks for nothing, so any number of cards may use it.
 */
export function useKeptDetails(complexId) {
  const kept = useSelector((state) => selectDetails(state, complexId));
  return useMemo(() => {
    if (!kept) return null;
    const routes = Object.entries(kept.routes).map(([name, { records }]) => [name, records]);
    const { terms, ...lists } = Object.fromEntries(routes);
    return { ...lists, terms: terms[0] ?? null, readAt: kept.readAt };
  }, [kept]);
}

/** Loads a complex's details, for the page that shows them. `status` is for `DetailsStatus`. */
export function useDetails({ id, updatedAt }) {
  const dispatch = useDispatch();
  const details = useKeptDetails(id);
  const request = useSelector((state) => selectDetailsRequest(state, id));
  useEffect(() => {
    dispatch(loadDetails(id));
  }, [dispatch, id, updatedAt]);
  const status = { request, readAt: details?.readAt, onRetry: () => dispatch(loadDetails(id)) };
  return { details, terms: details?.terms ?? null, status };
}
