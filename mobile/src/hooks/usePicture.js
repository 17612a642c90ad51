import { useEffect, useState } from 'react';
import { useSync } from '../context/SyncContext';
import { mediaDataUri } from '../services/online';

/** A stored picture as a URI: undefined while it loads, null if it cannot be had just now. */
export function usePicture(key) {
  const { online } = useSync();
  const [uris, setUris] = useState({});
  const uri = uris[key];
  const wanted = Boolean(key) && !uri;

  useEffect(() => {
    const keep = (found) => setUris((known) => ({ ...known, [key]: found }));
    if (wanted) mediaDataUri(key).then(keep, () => keep(null));
  }, [key, wanted, online]);

  return uri;
}
