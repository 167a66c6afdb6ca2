import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to the Board when a deep link left no screen to go back to. */
export function useCloseScreen(): () => void {
  const router = useRouter();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
