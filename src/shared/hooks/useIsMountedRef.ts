import { type RefObject, useEffect, useRef } from 'react';

/** For callbacks that can run after unmounting, such as those of a sheet during its closing animation. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
